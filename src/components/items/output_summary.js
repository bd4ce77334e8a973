import {observer} from 'mobx-react-lite';
import EncodingSummary from './encoding_summary';

export default observer(function OutputSummary({session: {output, draft}}) {
  return (
    <EncodingSummary encoding={output.encoding} disabled={draft.is_saving} />
  );
});
