species:
  - id: 352
    latin: Zenobia pulverulenta
    name: Honeycup
    other_names: [Dusty zenobia, Zenobia]
    states: GA NC SC VA
    frequency: occasional
    plant: {habit: shrub, form: arching, height_ft: [2, 7], spread: 1}
    leaf: {type: simple, arrangement: alternate, persistence: [deciduous, evergreen], length_in: [1, 3], outline: [elliptic, ovate, oblong], ratio: 2, margin: [scalloped, entire, fine], tip: [round, acute], base: wedge, veins: looping, stalk: 0.1, color: blue-green, underside: [pale, green], autumn: orange}
    flower: {color: white, type: bell, size_in: 0.42, cluster: umbel, petals: 5, count: 7, posture: hanging}
    fruit: {type: capsule, color: brown, size_in: 0.22, ratio: 0.75, cluster: umbel, parts: 5, details: [stalked, beaked]}
    bark: {color: red-brown, twig: tan}
    account:
      look_for: Broad white bells like oversized lily-of-the-valley, on a peatland shrub whose leaves are often powdered blue-white.
      description: A specialty of the Carolina Coastal Plain, most abundant in the years after a peat bog burns. Chalky-leaved and plain green plants grow side by side and look like two different species.
      size: Generally 2 to 6 ft tall, occasionally 7 ft, spreading by runners.
      leaves: Alternate, firm and net-veined, 1 to 3 in long, with shallow rounded teeth or none. They turn orange and purplish red and may hang on into winter.
      flowers: Anise-scented and nearly ½ in wide, nodding in bunches along the leafless ends of last year's shoots from April to June.
      fruit: A flattened five-lobed capsule almost ¼ in wide, without thickened seams.
      bark: Reddish brown, peeling a little on old stems.
      twigs: Hairless and gently arched, frequently with a waxy coat.
      habitat: Pocosins, Carolina bays and the wet margins of pine savannas.
    similar:
      Lyonia mariana: Flowers are narrower barrels, and the capsules are jug-shaped with pale ribs.
      Vaccinium stamineum: Stamens protrude from the flowers, and the fruit is a berry.
