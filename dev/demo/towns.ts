export const towns = {
  annArbor: { city: 'Ann Arbor, MI', school: 'University of Michigan', lat: 42.278, lng: -83.7382 },
  ypsilanti: {
    city: 'Ypsilanti, MI',
    school: 'Eastern Michigan University',
    lat: 42.2506,
    lng: -83.6244,
  },
  madison: {
    city: 'Madison, WI',
    school: 'University of Wisconsin-Madison',
    lat: 43.0753,
    lng: -89.4041,
  },
  austin: {
    city: 'Austin, TX',
    school: 'The University of Texas at Austin',
    lat: 30.2849,
    lng: -97.7341,
  },
  berkeley: {
    city: 'Berkeley, CA',
    school: 'University of California-Berkeley',
    lat: 37.8719,
    lng: -122.2585,
  },
  berlin: {
    city: 'Berlin, Germany',
    school: 'Humboldt-Universität zu Berlin',
    lat: 52.5179,
    lng: 13.3937,
  },
};

export type TownName = keyof typeof towns;
