// Some dependencies' typings reference Node's. The app's `typeRoots` resolves
// that reference to this empty file, so Node's globals stay undeclared.
export {};
