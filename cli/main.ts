import { Command, InvalidArgumentError, Option } from 'commander';

import { errorMessage } from '@/utils/error-message';

import { description, name, version } from '../package.json';

function wholeNumber(least: number) {
    return (typed: string): number => {
        if (!/^\d+$/.test(typed) || Number(typed) < least) {
            throw new InvalidArgumentError(`Expected a whole number of ${least} or more.`);
        }
        return Number(typed);
    };
}

// Each verb loads only when it is called, so that none pays for another's start-up.
const program = new Command(name).description(description).version(version);

program
    .command('start', { isDefault: true })
    .description('open the app on this computer')
    .addOption(new Option('--port <number>', 'port on 127.0.0.1').env('PORT').argParser(wholeNumber(0)).default(8090))
    .option('--allow-host <host...>', 'private host[:port] that pages may be imported from', [])
    .allowExcessArguments(false)
    .action(async (options) => (await import('./verbs/start')).runStart(options));

program
    .command('page')
    .description('say what saved pages hold; reads JSON lines {id, url, file, contentType?}')
    .option('--no-rules', 'switch the site rules off')
    .action(async (options) => (await import('./verbs/page')).runPage(options));

program
    .command('import <url-or-file>')
    .description('import a whole story and write it as JSON')
    .option('--limit <number>', 'fetch only the first chapters', wholeNumber(1))
    .option('--allow-adult', "pass the site's adult gate")
    .action(async (source, options) => (await import('./verbs/import')).runImport(source, options));

program
    .command('script')
    .description('say how texts will be spoken; reads JSON lines {id, text} or {id, html}')
    .action(async () => (await import('./verbs/script')).runScript());

program
    .command('narrate <file>')
    .description('speak a .txt or .html chapter in the neural voice')
    .requiredOption('--out <audio.wav>', 'where to write the sound')
    .option('--voice <id>', 'kristin, john or ljspeech', 'kristin')
    .option('--threads <number>', 'processor threads', wholeNumber(1))
    .option('--plain', 'switch expression off')
    .option('--dictionary <file.json>', 'a list of {term, phonetic, caseSensitive}')
    .action(async (file, options) => (await import('./verbs/narrate')).runNarrate(file, options));

program
    .command('setup')
    .description('fetch and prepare the voices, as start does')
    .action(async () => (await import('../scripts/build-assets')).buildAssets());

program
    .command('server')
    .description('run the sync server alone; reads DATABASE_URL and PORT')
    .action(async () => void (await import('../server/main')));

program.parseAsync().catch((error: unknown) => {
    console.error(errorMessage(error).replace(/\s*\n\s*/g, ' '));
    process.exit(1);
});
