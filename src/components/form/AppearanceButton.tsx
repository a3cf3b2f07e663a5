import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useOverlays} from '../../context/OverlayContext';
import {layout} from '../../theme/layout';
import {RADIUS} from '../../theme/tokens';
import {createStyles} from '../../theme/useTheme';
import {Icon, IconTile} from '../Icon';
import {closeBefore} from '../overlays/closeBefore';
import {type Appearance, AppearancePicker} from '../pickers/AppearancePicker';
import {DraftEditor} from '../pickers/DraftEditor';
import {Touchable} from '../Touchable';

interface AppearanceButtonProps {
  value: Appearance;
  onChange(value: Appearance): void;
}

/** A large icon tile that opens the icon and colour picker. */
export function AppearanceButton({
  value,
  onChange,
}: AppearanceButtonProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {showSheet} = useOverlays();
  const showPicker = (): void =>
    showSheet({
      title: t('common.fields.appearance'),
      isScrollable: false,
      renderContent: close => (
        <DraftEditor
          initialValue={value}
          renderEditor={(draft, onDraftChange) => (
            <AppearancePicker value={draft} onChange={onDraftChange} />
          )}
          onDone={closeBefore(close, onChange)}
        />
      ),
    });
  return (
    <Touchable
      aria-label={t('common.fields.appearance')}
      onPress={showPicker}
      style={styles.button}>
      <IconTile icon={value.icon} color={value.color} size={64} />
      <View style={[layout.centered, styles.badge]}>
        <Icon name="pencil" size={13} color="onPrimary" />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({colors}) => ({
  button: {alignSelf: 'center'},
  badge: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 24,
    height: 24,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.primary,
  },
}));
