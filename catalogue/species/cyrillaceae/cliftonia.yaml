species:
  - id: 241
    latin: Cliftonia monophylla
    name: Buckwheat tree
    other_names: [Black titi, Spring titi]
    states: AL FL GA LA MS SC
    frequency: common
    plant: {habit: [tree, shrub], form: oval, height_ft: [10, 35], spread: 0.55, stems: 3, density: dense, details: crooked}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [1, 3], outline: [elliptic, oblanceolate], ratio: 3, margin: entire, tip: [round, acute], base: wedge, veins: faint, stalk: 0.03, color: dark, underside: pale, details: glossy}
    flower: {color: [white, pink], type: open, size_in: 0.35, cluster: raceme, petals: 5, posture: erect}
    fruit: {type: winged, also: dry, color: [brown, yellow-green], size_in: 0.25, ratio: 1.2, cluster: raceme, parts: 4}
    bark: {type: scaly, color: dark-brown, twig: red-brown, relief: fine}
    account:
      look_for: A swamp evergreen with nearly stalkless leaves, short upright spikes of early white flowers, and small winged fruit.
      description: Black titi, pronounced tie-tie, crowds Gulf Coast creek swamps with dark, crooked stems so close that little grows beneath them. Whole thickets whiten with bloom at the end of winter and hum with bees.
      size: Commonly 10 to 25 ft tall, with old trees reaching 35 ft.
      leaves: Alternate, leathery, untoothed and 1 to 3 in long. They are shiny above and chalky pale below, with side veins that barely show.
      flowers: Fragrant, white or pinkish and five-petaled, in clusters 1 to 3 in long at the twig tips from February to April.
      fruit: Dry and ¼ in long, with 2 to 5 wings, shaped like a buckwheat grain. It turns from yellowish to brown and hangs on for months.
      bark: Dark reddish brown to blackish, breaking into small scales.
      twigs: Rigid, hairless and red-brown, aging to gray.
      habitat: Acid, peaty bays, seepage bogs and streamsides in the lower Coastal Plain.
    similar:
      Cyrilla racemiflora: Leaves show a fine net of veins, and long, slim flower clusters droop in whorls in summer.
      Ilex coriacea: Leaves are distinctly stalked and often bristle-edged, and the fruit is a black berry.
