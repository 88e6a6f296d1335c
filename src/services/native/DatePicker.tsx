import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DatePickerProps } from '..';

function AndroidDatePicker(props: DatePickerProps) {
  const { mode } = props;
  const confirm = useEffectEvent((value: Date) => props.onConfirm(value));
  const cancel = useEffectEvent(() => props.onCancel());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: props.value,
      minimumDate: props.minimumDate,
      maximumDate: props.maximumDate,
      positiveButton: { label: props.confirmLabel },
      negativeButton: { label: props.cancelLabel },
      onValueChange: (_event, value) => confirm(value),
      onDismiss: () => cancel(),
    }),
  );

  // The library's component reopens the dialog, and so resets the selection, whenever a callback changes.
  useEffect(() => {
    openDialog();
    return () => {
      void DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosDatePicker(props: DatePickerProps) {
  const [value, setValue] = useState(props.value);
  const { bottom } = useSafeAreaInsets();
  return (
    <Modal transparent animationType="fade" onRequestClose={props.onCancel}>
      <Pressable accessible={false} style={styles.backdrop} onPress={props.onCancel} />
      <View accessibilityViewIsModal style={[styles[props.colorScheme], { paddingBottom: bottom }]}>
        <View style={styles.toolbar}>
          <Button title={props.cancelLabel} onPress={props.onCancel} />
          <Button title={props.confirmLabel} onPress={() => props.onConfirm(value)} />
        </View>
        <DateTimePicker
          display="spinner"
          mode={props.mode}
          value={value}
          minimumDate={props.minimumDate}
          maximumDate={props.maximumDate}
          locale={props.locale}
          themeVariant={props.colorScheme}
          style={styles.spinner}
          onValueChange={(_event, selectedValue) => setValue(selectedValue)}
        />
      </View>
    </Modal>
  );
}

export function DatePicker(props: DatePickerProps) {
  return Platform.OS === 'ios' ? <IosDatePicker {...props} /> : <AndroidDatePicker {...props} />;
}

// The sheet is a system control, so it has the system's colours rather than the theme's.
const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: 'black', opacity: 0.4 },
  light: { backgroundColor: 'white' },
  dark: { backgroundColor: 'black' },
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', padding: 8 },
  spinner: { alignSelf: 'center' },
});
