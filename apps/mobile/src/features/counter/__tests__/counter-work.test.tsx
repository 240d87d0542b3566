import { act, screen } from 'expo-router/testing-library';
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
