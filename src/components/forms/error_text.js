import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';
import Label from '../controls/label';

/** A refusal. It is also spoken, since iOS has no live regions. */
export default function ErrorText({message, style}) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <Label role="alert" size="small" tone="danger" style={style}>
      {message}
    </Label>
  ) : null;
}
