species:
  - id: 362
    latin: Dermatophyllum secundiflorum
    name: Texas mountain laurel
    other_names: [Mescal bean, Frijolillo]
    synonyms: [Sophora secundiflora, Calia secundiflora]
    states: NM TX
    frequency: common
    caution:
      poison: The bright red seeds are highly poisonous and attractive to children; the leaves and flowers are also toxic.
    plant: {habit: [shrub, tree], form: upright, height_ft: [5, 30], spread: 0.75, density: dense}
    leaf: {type: pinnate, arrangement: alternate, persistence: evergreen, length_in: [3, 6], outline: [obovate, elliptic, oblong], ratio: 2, margin: entire, tip: [round, notched], base: wedge, leaflets: [5, 11], leaflet_in: 1.5, color: dark, underside: green, details: glossy}
    flower: {color: [purple, lavender, blue], type: pea, size_in: 0.7, cluster: raceme, posture: hanging}
    fruit: {type: pod, color: [gray, tan, brown], size_in: 3, ratio: 4, posture: hanging, seed_color: red, details: [beaded, plump, hairy]}
    bark: {type: furrowed, color: dark-gray, twig: green, relief: fine}
    account:
      look_for: Glossy, round-tipped evergreen leaflets, with drooping purple flowers that smell like grape soda.
      description: A slow, dense, usually many-trunked evergreen of Texas limestone country, now planted across the Southwest. Its hard scarlet seeds lie for years on the ground beneath it. It is no relation to the mountain laurel of the East.
      size: Usually 5 to 15 ft tall, rarely a tree of 30 ft.
      leaves: Alternate and 3 to 6 in long, with 5 to 11 leathery leaflets that are widest beyond the middle.
      flowers: Violet and pealike, in thick clusters 2 to 6 in long from February to April.
      fruit: A woody, silver-felted pod 1 to 5 in long, pinched between the seeds and slow to open.
      bark: Dark gray to black, with narrow, shallow ridges.
      twigs: Thornless, green and finely velvety. Next year's flower stalks show as knobby gray tails.
      habitat: Limestone hills, canyon slopes and brushy caliche ridges.
    similar:
      Rhus virens: Has pointed leaflets, tiny white flowers and fuzzy red berries.
      Styphnolobium affine: Deciduous, with more and thinner leaflets and black beaded pods.
