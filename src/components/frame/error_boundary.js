import {Component} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {explain} from '../../utils/problem';
import Button from '../controls/button';
import {FullNotice} from '../controls/notice';

/** Shows an unexpected error in place of its children. React needs a class. */
export default class ErrorBoundary extends Component {
  state = {message: null};

  static getDerivedStateFromError(error) {
    return {message: explain(error)};
  }

  render() {
    const {children, onLeave} = this.props;
    if (!this.state.message) {
      return children;
    }
    return (
      <SafeAreaView style={styles.fill}>
        <FullNotice
          icon="warning"
          title="This screen could not be shown"
          message={`${this.state.message}\nYour saved items are not affected.`}>
          <Button
            label="Try again"
            onPress={() => this.setState({message: null})}
          />
          {onLeave && <Button kind="plain" label="Go back" onPress={onLeave} />}
        </FullNotice>
      </SafeAreaView>
    );
  }
}

const styles = StyleSheet.create({fill: {flex: 1}});
