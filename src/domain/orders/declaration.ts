import type { Declaration, DeclarationLine } from '@/api/generated';

export function calculateLineValue(line: DeclarationLine): number {
  return line.quantity * line.unit_value_vnd;
}

export function calculateDeclaredValue({ lines }: Declaration): number {
  return lines.reduce((totalVnd, line) => totalVnd + calculateLineValue(line), 0);
}
