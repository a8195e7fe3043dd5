/** The keep, on a square of 100 units. The icon, splash and favicon are drawn from it too. */
export const towerPath = 'M26 20h11v9h7.5v-9h11v9H63v-9h11v21l-7 7v32H57V66a7 7 0 0 0-14 0v14H33V48l-7-7z';
