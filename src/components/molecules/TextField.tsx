import { useContext, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useErrorAnnouncement } from '../../hooks/useErrorAnnouncement';
import { IsSheetOpeningContext } from '../../services/sheetOpening';
import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { getTextStyle } from '../../theme/typography';
import { useTheme } from '../../theme/useTheme';
import { AppText } from '../atoms/AppText';
import { Column } from '../atoms/Column';
import { Row } from '../atoms/Row';

export type TextFieldProps = Omit<TextInputProps, 'style'> & {
  label: string;
  /** Leaves the label to screen readers, for a field that its placeholder explains. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField(props: TextFieldProps): ReactElement {
  const { label, isLabelHidden, hint, error, leading, trailing, ...inputProps } = props;
  const { colors, language, direction, fontScale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // A line height shifts the text of a single-line input on iOS.
  const { lineHeight, ...textStyle } = getTextStyle('body', language, fontScale);
  const idleBorderColor = isFocused ? colors.brand : colors.track;
  // A keyboard that opens during a sheet's animation breaks its layout, so the input mounts again after it.
  const isSheetOpening = useContext(IsSheetOpeningContext);
  const autoFocus = inputProps.autoFocus && !isSheetOpening;
  useErrorAnnouncement(error);

  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <AppText aria-hidden variant="captionStrong" color="textMuted">
          {label}
        </AppText>
      )}
      <Row
        gap="xs"
        style={[
          styles.field,
          { backgroundColor: colors.card, borderColor: error ? colors.danger : idleBorderColor },
        ]}
      >
        {leading}
        <TextInput
          key={String(autoFocus)}
          {...inputProps}
          autoFocus={autoFocus}
          aria-label={label}
          allowFontScaling={false}
          placeholderTextColor={colors.placeholder}
          cursorColor={colors.brand}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            inputProps.onBlur?.(event);
          }}
          style={[
            styles.input,
            textStyle,
            { color: colors.text, textAlign: direction === 'rtl' ? 'right' : 'left' },
            inputProps.multiline && [styles.multiline, { lineHeight }],
          ]}
        />
        {trailing}
      </Row>
      {error ? (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {error}
        </AppText>
      ) : (
        hint && (
          <AppText variant="caption" color="textMuted">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    borderRadius: radius.md,
    borderWidth: 2,
    paddingStart: spacing.md,
    paddingEnd: spacing.xxs,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    marginEnd: spacing.xs,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
});
