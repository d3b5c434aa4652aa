species:
  - id: 196
    latin: Laguncularia racemosa
    name: White mangrove
    other_names: [White buttonwood]
    states: FL TX
    frequency: common
    plant: {habit: [tree, shrub], form: oval, height_ft: [12, 60], spread: 0.7, stems: 2, density: dense}
    leaf: {type: simple, arrangement: opposite, persistence: evergreen, length_in: [1.5, 3], outline: [elliptic, oblong], ratio: 1.6, margin: entire, tip: [round, notched], base: round, veins: faint, stalk: 0.22, color: yellow-green, underside: green, details: [fleshy, red-stalk]}
    flower: {color: [white, green], type: bell, size_in: 0.2, cluster: spike, petals: 5}
    fruit: {type: berry, also: dry, color: [green, brown, red-brown], size_in: 0.7, ratio: 2, cluster: spike, details: [ribbed, pear, crown]}
    bark: {type: furrowed, color: gray-brown, twig: red-brown}
    account:
      look_for: Paired, yellow-green leaves rounded at both ends, with two small bumps on each stalk.
      description: Of Florida's three mangroves this one usually stands highest on the shore and is the most tender to cold. It has no arching props, though in flooded places it may send up a few stubby, knob-tipped breathing roots.
      size: Commonly 12 to 40 ft tall, reaching 60 ft in sheltered forest.
      leaves: Opposite, thick and smooth, 1½ to 3 in long, the same color on both faces and often notched at the tip.
      flowers: Tiny, greenish white and fragrant, on velvety spikes in late spring and summer.
      fruit: Leathery, ribbed and flask-shaped, about ¾ in long, dropping in early fall to drift on the tide.
      bark: Gray-brown, broken into long vertical ridges.
      twigs: Reddish brown, hairless and thickened at the joints.
      habitat: Upper tidal swamps, lagoon shores and ditch banks along the Florida peninsula.
    similar:
      Avicennia germinans: Leaves are narrower and gray-white beneath.
      Rhizophora mangle: Has arching prop roots and larger, dark, bluntly pointed leaves.
      Conocarpus erectus: Leaves are alternate and pointed, and the fruits are round buttons.
