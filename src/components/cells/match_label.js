import {Text} from 'react-native';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';

function Match({children}) {
  const {match, text} = usePalette();
  return (
    <Text testID="match" style={{backgroundColor: match, color: text}}>
      {children}
    </Text>
  );
}

/** A label of `pieces`, of which every second one matched a search. */
export default function MatchLabel({pieces, ...props}) {
  return (
    <Label {...props}>
      {pieces.length === 1
        ? pieces[0]
        : pieces.map((piece, index) =>
            index % 2 === 0 ? piece : <Match key={index}>{piece}</Match>,
          )}
    </Label>
  );
}
