species:
  - id: 57
    latin: Roystonea regia
    name: Royal palm
    other_names: [Florida royal palm, Cuban royal palm]
    synonyms: [Roystonea elata]
    states: FL
    frequency: scarce
    rare: true
    plant: {habit: tree, form: palm, height_ft: [50, 125], spread: 0.35, bare_trunk: 0.75, stems: 1}
    leaf: {type: feather, arrangement: [alternate, whorled], persistence: evergreen, length_in: [96, 180], stalk: 0.1, color: green, underside: green, details: [glossy, drooping]}
    flower: {color: [white, cream], type: star, size_in: 0.25, cluster: panicle, petals: 3}
    fruit: {type: berry, color: [purple, black, red, blue], size_in: 0.5, ratio: 1.25, cluster: panicle, posture: hanging}
    bark: {type: ringed, color: light-gray, relief: fine}
    account:
      look_for: A towering trunk like a concrete pillar, capped by a glossy green shaft and a crown of huge feathery fronds.
      description: The tallest palm native to the United States. It lines avenues all over South Florida, but wild trees are confined to a few swamps and hammocks. In the Fakahatchee Strand their crowns stand above the baldcypress canopy.
      size: Commonly 50 to 80 ft tall, at times 100 to 125 ft, with a trunk up to 2 ft thick.
      leaves: Arching fronds 8 to 15 ft long, with hundreds of narrow leaflets set at several angles like a plume. Old fronds drop whole.
      flowers: Creamy white and about ¼ in wide, in broomlike clusters that burst from a club-shaped sheath below the green shaft.
      fruit: Oval and about ½ in long, turning red and then purplish or bluish black. Birds and bats carry the seeds.
      bark: Smooth, whitish gray and faintly ringed, swollen at the base and often again higher up.
      twigs: The trunk never forks. The green shaft, about 6 ft long, is made of tightly rolled leaf bases.
      habitat: Wet hammocks and swamp forests of the Everglades and Big Cypress region.
    similar:
      Pseudophoenix sargentii: Stays under 25 ft, with stiff blue-green fronds and bright red fruit.
