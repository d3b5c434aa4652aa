species:
  - id: 375
    latin: Lysiloma latisiliquum
    name: Wild tamarind
    other_names: [False tamarind, Bahama lysiloma]
    synonyms: [Lysiloma bahamense]
    states: FL
    frequency: common
    plant: {habit: tree, form: spreading, height_ft: [30, 60], spread: 1}
    leaf: {type: bipinnate, arrangement: alternate, persistence: [deciduous, evergreen], length_in: [4, 7], outline: oblong, ratio: 3, margin: entire, tip: [round, acute], base: oblique, veins: faint, pinnae: [4, 10], leaflets: [20, 50], leaflet_in: 0.45, color: light, underside: [pale, green]}
    flower: {color: [white, cream], type: globe, size_in: 0.7, cluster: axil}
    fruit: {type: pod, color: [brown, tan, black], size_in: 5.5, ratio: 4.5, posture: hanging, details: twisted}
    bark: {type: smooth, color: light-gray, twig: red-brown}
    account:
      look_for: A broad, thornless, feathery tree with whitish bark and flat pods that peel in dark and light patches.
      description: Wild tamarind forms much of the canopy in young hammocks of the Everglades and upper Keys. Its smooth limbs are the favorite home of banded tree snails. It is briefly bare at the end of the dry season.
      size: Usually 30 to 50 ft tall, up to 60 ft, with a trunk as much as 3 ft thick.
      leaves: Alternate, twice divided and 4 to 7 in long, with 2 to 5 pairs of branches and many pale leaflets under ½ in long.
      flowers: Greenish white puffballs about ¾ in wide, mainly from April to June.
      fruit: A thin pod 4 to 8 in long, often twisted at the base and hanging on for months.
      bark: Light gray, separating into plates only on old trunks.
      twigs: Zigzag, with a pair of leafy flaps at each new leaf.
      habitat: Rockland hammocks and unburned pinelands.
    similar:
      Vachellia farnesiana: Much smaller, with paired spines and golden flower balls.
