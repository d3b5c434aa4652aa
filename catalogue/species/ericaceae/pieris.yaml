species:
  - id: 306
    latin: Pieris floribunda
    name: Mountain fetterbush
    other_names: [Mountain andromeda, Mountain pieris]
    states: GA NC TN VA WV
    frequency: scarce
    caution:
      poison: The leaves and nectar contain grayanotoxins and can be fatal if swallowed.
    plant: {habit: shrub, form: bushy, height_ft: [2, 6], spread: 1.2, density: dense}
    leaf: {type: simple, arrangement: alternate, persistence: evergreen, length_in: [1, 3], outline: [elliptic, ovate, lance], ratio: 2.6, margin: [fine, entire], tip: [acute, taper], base: round, veins: looping, stalk: 0.13, color: dark, underside: green}
    flower: {color: white, type: urn, size_in: 0.23, cluster: panicle, petals: 5, posture: erect}
    fruit: {type: capsule, color: brown, size_in: 0.22, ratio: 1.1, cluster: panicle, posture: erect, parts: 5}
    bark: {color: gray-brown, twig: brown}
    account:
      look_for: Upright, branching clusters of white urns or pale buds above dull evergreen leaves fringed with tiny bristles.
      description: A compact, rigid shrub with a patchy range, most often met on the dry ridges along the Virginia and West Virginia line and on a few high southern balds. Its flower buds form in summer and are conspicuous all winter.
      size: From 2 to 6 ft tall and about as broad.
      leaves: Alternate, leathery and pointed, 1 to 3 in long, with a hair on each minute tooth and black specks on the underside.
      flowers: Fragrant, five-angled and nearly ¼ in long, nodding along erect stalks 2 to 4 in tall from April to June.
      fruit: A slightly angled, roundish capsule just short of ¼ in long.
      bark: Gray-brown, becoming finely shreddy.
      twigs: Stiff, with coarse dark hairs lying flat along them.
      habitat: Rocky pine and oak woods, shale and sandstone slopes and heath balds.
    similar:
      Kalmia latifolia: Glossier leaves have perfectly smooth, hairless edges.
      Leucothoe fontanesiana: Stems arch, and the flower clusters hang beneath long-pointed leaves.
