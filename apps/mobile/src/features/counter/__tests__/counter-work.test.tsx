import { act, fireEvent, screen } from 'expo-router/testing-library';
import { openCounter, tapTile } from '@test/app/counter';
import { pressKey } from '@test/app/keyboard';
import { advanceTime } from '@test/app/render-app';

describe.each(['ext12', 'marrow'])('work per counted cell on the %s panel', (panel) => {
  async function openCounterAndResetSpies() {
    const onCommit = jest.fn();
    const services = await openCounter({ panel, target: null, counts: { band: 5 } }, { onCommit });
    await advanceTime(1000);
    onCommit.mockClear();
    return { ...services, onCommit, setItem: jest.spyOn(services.storage, 'setItem') };
  }

  test('one React commit and one storage write', async () => {
    const { onCommit, setItem } = await openCounterAndResetSpies();

    tapTile('blast');
    await advanceTime();

    expect([onCommit.mock.calls.length, setItem.mock.calls.length]).toEqual([1, 1]);
  });

  test('feedback is sent before the render', async () => {
    const { onCommit, haptics } = await openCounterAndResetSpies();

    tapTile('blast');

    expect(haptics.playPattern.mock.invocationCallOrder[0]).toBeLessThan(
      onCommit.mock.invocationCallOrder[0],
    );
  });

  test('no artwork re-renders', async () => {
    await openCounterAndResetSpies();
    const getImageProps = () => screen.getByTestId('cell-tile-blast').findByType('Image').props;
    const propsBefore = getImageProps();

    tapTile('blast');

    expect(getImageProps()).toBe(propsBefore);
  });

  test('none of 2,000 mixed taps and keys is lost or doubled', async () => {
    await openCounter({ panel, target: null });

    act(() => {
      for (let index = 0; index < 1000; index++) {
        tapTile('blast');
        pressKey('F');
      }
    });

    expect(screen.getByLabelText('Blast, 1000')).toBeOnTheScreen();
    expect(screen.getByLabelText('Segmented neutrophil, 1000')).toBeOnTheScreen();
  });
});

describe('the Result that is preloaded at the target', () => {
  const AT_TARGET = { counts: { segmented_neutrophil: 100 } };

  test('Enter focuses the identifier of the preloaded Result', async () => {
    await openCounter(AT_TARGET);
    await advanceTime(1200);

    pressKey('Enter');

    expect(screen.getByTestId('identifier-input')).toHaveProp('autoFocus', true);
  });

  test('the Result includes the cells counted after Continue', async () => {
    await openCounter(AT_TARGET);
    await advanceTime(1200);
    fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
    tapTile('band');

    fireEvent.press(screen.getByRole('button', { name: 'Finish' }));

    expect(screen.getByTestId('result-total')).toHaveTextContent('101');
  });

  test('the Result includes the cell that replaced an undone one', async () => {
    await openCounter({ counts: { lymphocyte: 100 } });
    await advanceTime(1200);

    // One `act`, so that no render separates the three inputs.
    act(() => {
      pressKey('Backspace');
      tapTile('band');
      pressKey('Enter');
    });

    expect(screen.getByTestId('result-row-band')).toHaveAccessibleName(/1\.0%/);
  });
});
