/** What the Configurator chooses, and the Detailed Quote adds accessories to. */
export interface CarConfiguration {
  gradeId: string;
  bodyColourId: string;
  interiorColourId: string;
  accessoryIds?: string[];
}
