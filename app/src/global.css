@import 'tailwindcss';
@import 'uniwind';
@import 'heroui-native/styles';
@import './theme/colors.css';

@theme static {
  --font-normal: 'Figtree_400Regular';
  --font-medium: 'Figtree_500Medium';
  --font-semibold: 'Figtree_600SemiBold';
  --font-bold: 'Figtree_700Bold';

  --text-3xl: 28px;
  --text-3xl--line-height: calc(34 / 28);
}
