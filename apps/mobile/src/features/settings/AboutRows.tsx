import { version } from '../../../package.json';
import { ask, SheetText } from '../../components/overlays/dialogs';
import { Row, RowGroup } from '../../components/Rows';
import { Footnote, Section } from '../../components/Section';

const showPrivacy = () =>
  ask('Privacy', () => (
    <>
      <SheetText>
        Betimes collects no data. It has no account, no server and no analytics, and it never uses
        the network.
      </SheetText>
      <SheetText>
        Your deadlines and files stay on this iPhone unless you export or share them. If you back up
        your iPhone to iCloud or a computer, they are part of that backup.
      </SheetText>
      <SheetText>
        The clipboard is read only when you tap Paste, and the camera is used only when you scan.
      </SheetText>
    </>
  ));

export function AboutRows() {
  return (
    <Section title="About Betimes">
      <RowGroup>
        <Row icon="lock-closed-outline" label="Privacy" onPress={showPrivacy} />
        <Row icon="information-outline" label="Version" value={version} />
      </RowGroup>
      <Footnote>
        Betimes collects nothing. Your data stays on this iPhone, and in its own backup, unless you
        export or share it.
      </Footnote>
    </Section>
  );
}
