declare module '*/eld/src/entries/static.extrasmall.js' {
    export { eld } from 'eld/extrasmall';
}
