import { listFiles, readText } from './projectFiles';

const TEMPLATE_TEXT_PATTERN = /HelloWorld|org\.reactjs|com\.example|Powered by React Native/i;

it.each(['android/app/src', 'ios/Snipling', 'ios/Snipling.xcodeproj'])(
  'has no text of the React Native template in %s',
  directory => {
    const textFiles = listFiles(directory, /(?<!\.png)$/);
    expect(textFiles.filter(file => TEMPLATE_TEXT_PATTERN.test(readText(file)))).toEqual([]);
  },
);
