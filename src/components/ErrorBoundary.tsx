import {
  Component,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {useColorScheme} from 'react-native';
import {ThemeScope} from '../theme/ThemeScope';
import {ColorSchemeContext} from '../theme/theme';
import {Button} from './Button';
import {EmptyState} from './EmptyState';
import {HeaderlessScreen} from './HeaderlessScreen';

const CrashView = ({onRetry}: {onRetry(): void}): ReactElement => {
  const {t} = useTranslation();
  return (
    <ColorSchemeContext value={useColorScheme() === 'dark' ? 'dark' : 'light'}>
      <ThemeScope>
        <HeaderlessScreen>
          <EmptyState
            icon="alert-circle-outline"
            color="warning"
            title={t('errors.crashTitle')}
            message={t('errors.crashMessage')}>
            <Button label={t('actions.retry')} onPress={onRetry} />
          </EmptyState>
        </HeaderlessScreen>
      </ThemeScope>
    </ColorSchemeContext>
  );
};

interface Props extends PropsWithChildren {
  onError(error: Error): void;
}

interface State {
  hasError: boolean;
}

export class ErrorBoundary extends Component<Props, State> {
  state: State = {hasError: false};

  static getDerivedStateFromError(): State {
    return {hasError: true};
  }

  componentDidCatch(error: Error): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <CrashView onRetry={() => this.setState({hasError: false})} />
    ) : (
      this.props.children
    );
  }
}
