import ListRow from '../../components/ListRow';
import {useOptionSheet} from '../../hooks/useOptionSheet';
import {useCommand} from '../../store/useCommand';

const THEMES = {
  system: {icon: 'theme-light-dark', label: 'Same as this phone'},
  light: {icon: 'white-balance-sunny', label: 'Light'},
  dark: {icon: 'weather-night', label: 'Dark'},
};

const ThemeRow = ({theme}) => {
  const [sheet, showOptions] = useOptionSheet();
  const [saveTheme] = useCommand(({settings}, value) =>
    settings.updateSettings({theme: value}),
  );
  const options = Object.entries(THEMES).map(([value, option]) => ({
    ...option,
    isSelected: value === theme,
    onSelect: () => saveTheme(value),
  }));

  return (
    <>
      <ListRow
        icon={THEMES[theme].icon}
        title="Theme"
        subtitle={THEMES[theme].label}
        hasChevron
        onPress={() => showOptions({title: 'Theme', options})}
      />
      {sheet}
    </>
  );
};

export default ThemeRow;
