export interface Clock {
  getTime(): Date;
}
