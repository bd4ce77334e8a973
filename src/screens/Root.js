import Notice from '../components/controls/notice';

export default function Root() {
  return <Notice icon="archive" title="Nothing saved yet" />;
}
