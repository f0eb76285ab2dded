import { getDistanceM, type Coordinates } from '@/core/geo/coordinates';

const WALKING_SPEED_M_PER_MIN = 75;

type Waypoint = Coordinates & Readonly<{ stayMin: number }>;

export const WALKING_ROUTES: Readonly<Record<string, readonly Waypoint[]>> = {
  // Sungnyemun, Deoksugung, Gwanghwamun Square, Gyeongbokgung and Changdeokgung.
  Seoul: [
    { lat: 37.56, lng: 126.9753, stayMin: 0 },
    { lat: 37.5651, lng: 126.9766, stayMin: 15 },
    { lat: 37.5726, lng: 126.977, stayMin: 0 },
    { lat: 37.576, lng: 126.9767, stayMin: 15 },
    { lat: 37.5777, lng: 126.9902, stayMin: 0 },
  ],
  // Daereungwon, Cheomseongdae, Wolseong, Donggung and Bunhwangsa.
  Gyeongju: [
    { lat: 35.8382, lng: 129.2128, stayMin: 0 },
    { lat: 35.8343, lng: 129.2185, stayMin: 15 },
    { lat: 35.8325, lng: 129.2249, stayMin: 0 },
    { lat: 35.8352, lng: 129.2283, stayMin: 20 },
    { lat: 35.8408, lng: 129.2337, stayMin: 0 },
  ],
};

/** Returns the position at each minute of a walk along `waypoints`. */
export function listRoutePositions(waypoints: readonly Waypoint[]): Coordinates[] {
  return waypoints.flatMap((end, index) => {
    const start = waypoints[index - 1] ?? end;
    const walkMin = Math.max(1, Math.ceil(getDistanceM(start, end) / WALKING_SPEED_M_PER_MIN));
    return Array.from({ length: walkMin + end.stayMin }, (_, minute) => {
      const fraction = Math.min(1, (minute + 1) / walkMin);
      return {
        lat: start.lat + (end.lat - start.lat) * fraction,
        lng: start.lng + (end.lng - start.lng) * fraction,
      };
    });
  });
}
