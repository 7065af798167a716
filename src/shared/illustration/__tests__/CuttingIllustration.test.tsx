import { isHiddenFromAccessibility, render, screen } from '@testing-library/react-native';
import Svg, { LinearGradient } from 'react-native-svg';

import { CuttingIllustration } from '../CuttingIllustration';

describe('CuttingIllustration', () => {
  it('is hidden from screen readers', () => {
    render(<CuttingIllustration method="water" stage={5} />);

    expect(isHiddenFromAccessibility(screen.UNSAFE_getByType(Svg))).toBe(true);
  });

  it('gives each instance its own gradient id', () => {
    render(
      <>
        <CuttingIllustration method="water" stage={5} seed="Pothos" />
        <CuttingIllustration method="water" stage={5} seed="Monstera" />
      </>,
    );

    const gradientIds = screen.UNSAFE_getAllByType(LinearGradient).map(({ props }) => props.id);
    expect(new Set(gradientIds).size).toBe(2);
  });
});
