species:
  - id: 980
    latin: Franklinia alatamaha
    name: Franklin tree
    other_names: [Franklinia]
    synonyms: [Gordonia alatamaha]
    states: GA
    frequency: scarce
    rare: true
    plant: {habit: [tree, shrub], form: oval, height_ft: [10, 30], spread: 0.7, stems: 3}
    leaf: {type: simple, arrangement: alternate, persistence: deciduous, length_in: [4, 8], outline: [oblanceolate, obovate], ratio: 2.8, margin: fine, tip: [acute, round], base: wedge, veins: looping, stalk: 0.05, color: green, underside: hairy, autumn: red, details: [glossy, clustered]}
    flower: {color: white, type: saucer, size_in: 3, petals: 5, eye: yellow}
    fruit: {type: capsule, color: brown, size_in: 0.7, parts: 5}
    bark: {type: striped, color: gray, inner: light-gray, twig: brown}
    account:
      look_for: Nearly stalkless, camellia-like white flowers from late summer until the long leaves turn red; now seen only where planted.
      description: John and William Bartram found this tree beside Georgia's Altamaha River in 1765, and it was later named for Benjamin Franklin. It has not been reliably seen in the wild since 1803. Living trees descend from seed grown in the Bartrams' Philadelphia garden.
      size: Usually 10 to 20 ft tall, rarely 30 ft, often with several trunks.
      leaves: Alternate and 4 to 8 in long, widest near the tip and tapering gradually to the base, finely toothed and downy beneath.
      flowers: Cupped, fragrant and 3 in wide, with 5 petals around golden stamens, opening from buds like large pearls.
      fruit: A woody ball about ¾ in wide that splits from both ends in a zigzag pattern.
      bark: Smooth and gray, with pale vertical stripes.
      twigs: Silky when young, with a long, hairy end bud.
      habitat: Formerly a few acres of sandy, acid bog edge near the coast; today, gardens and arboretums.
    similar:
      Gordonia lasianthus: Evergreen, with thick, leathery leaves and long-stalked flowers.
