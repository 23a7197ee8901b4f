import { render, screen } from '@testing-library/react-native';

import { fairyTales } from './catalog';
import { TaleScene } from './TaleScene';

test.each(fairyTales)('draws a different picture for each page of $id', async (tale) => {
  const pictures = new Set<string>();

  for (const pageIndex of tale.scenes.keys()) {
    await render(<TaleScene tale={tale} pageIndex={pageIndex} framing="page" />);
    const shapes = screen.container.queryAll(({ type }) => type === 'RNSVGPath' || type === 'RNSVGGroup');
    pictures.add(JSON.stringify(shapes.map(({ props }) => [props.d, props.matrix])));
  }

  expect(pictures.size).toBe(tale.scenes.length);
});
