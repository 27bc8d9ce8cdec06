// A hidden tab goes on sending by itself, and a closed one cannot.
export {};
