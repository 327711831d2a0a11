import type {PropsWithChildren, ReactElement} from 'react';
import {KeyboardAvoidingView, StyleSheet} from 'react-native';

const styles = StyleSheet.create({container: {flex: 1}});

/** Shrinks a whole window above the keyboard. An edge-to-edge Android window does not resize itself. */
export const KeyboardInset = ({children}: PropsWithChildren): ReactElement => (
  <KeyboardAvoidingView behavior="padding" style={styles.container}>
    {children}
  </KeyboardAvoidingView>
);
