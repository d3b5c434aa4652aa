species:
  - id: 378
    latin: Olneya tesota
    name: Desert ironwood
    other_names: [Ironwood, Palo fierro, Tesota]
    states: AZ CA
    frequency: common
    plant: {habit: [tree, shrub], form: round, height_ft: [15, 35], spread: 1.1, stems: 3, bare_trunk: 0.15, thorns: always}
    leaf: {type: pinnate, arrangement: alternate, persistence: [evergreen, deciduous], length_in: [1, 3], outline: [oblong, obovate, elliptic], ratio: 2.3, margin: entire, tip: round, base: wedge, veins: faint, leaflets: [8, 20], leaflet_in: 0.5, color: gray-green, underside: hairy}
    flower: {color: [lavender, pink, purple, white], type: pea, size_in: 0.5, cluster: raceme}
    fruit: {type: pod, color: [brown, tan], size_in: 2, ratio: 4.5, posture: hanging, details: [plump, beaded, hairy]}
    bark: {type: shaggy, color: gray, twig: light-gray}
    account:
      look_for: A dense, gray-green, spiny desert tree with gray bark and once-divided leaves, hazed with lavender in May.
      description: Ironwood lives for centuries, and its shade nurses young saguaros and many other plants. The wood is too heavy to float, and dead trunks resist decay for hundreds of years. Its range closely matches that of the Sonoran Desert.
      size: Usually 15 to 30 ft tall, up to 35 ft, often with several trunks.
      leaves: Alternate or bunched, 1 to 3 in long, with 8 to 20 finely hairy leaflets. They thin out just before flowering or after frost.
      flowers: Pealike, ½ in long and dusky pink to lavender, lasting only about two weeks.
      fruit: A plump, sticky-hairy pod about 2 in long, narrowed between dark seeds.
      bark: Pale and smooth on limbs, dark and shredding on old trunks.
      twigs: Gray-green, with a pair of sharp, slightly curved spines below the leaves.
      habitat: Washes and warm rocky slopes below about 3,000 ft.
    similar:
      Prosopis velutina: Has larger, twice-divided leaves and long pods.
      Senegalia greggii: Bears single hooked prickles and flat, twisted pods.
      Parkinsonia microphylla: Bark is smooth and yellow-green.
