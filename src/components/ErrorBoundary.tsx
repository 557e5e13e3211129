import {Component, type ReactNode} from 'react';
import {useAppDispatch} from '../core/hooks';
import {api} from '../services/api';
import {Button} from './Button';
import {HeaderBar, HeaderTitle} from './Header';
import {Screen} from './Screen';
import {StateView} from './StateView';

const CrashView = ({onRestart}: {onRestart(): void}) => {
  const dispatch = useAppDispatch();
  const restart = () => {
    // Cached data may be what failed to render.
    dispatch(api.util.resetApiState());
    onRestart();
  };
  return (
    <Screen
      header={
        <HeaderBar>
          <HeaderTitle>Sweatproof</HeaderTitle>
        </HeaderBar>
      }>
      <StateView
        icon="alert-circle-outline"
        tone="error"
        title="Something went wrong"
        message="Your workouts and unsent messages are safe.">
        <Button label="Restart" icon="refresh" onPress={restart} />
      </StateView>
    </Screen>
  );
};

export class ErrorBoundary extends Component<
  {children: ReactNode},
  {hasFailed: boolean}
> {
  state = {hasFailed: false};

  static getDerivedStateFromError() {
    return {hasFailed: true};
  }

  render() {
    return this.state.hasFailed ? (
      <CrashView onRestart={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}
