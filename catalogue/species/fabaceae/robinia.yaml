shared:
  leaf: {type: pinnate, arrangement: alternate, persistence: deciduous, outline: [elliptic, ovate, oblong], margin: entire, base: round}
  flower: {type: pea, cluster: raceme, posture: hanging}
  fruit: {type: pod, color: [brown, red-brown], posture: hanging}
species:
  - id: 392
    latin: Robinia hispida
    name: Bristly locust
    other_names: [Rose acacia, Moss locust, Kelsey locust]
    synonyms: [Robinia kelseyi, Robinia fertilis, Robinia nana, Robinia elliottii, Robinia boyntonii]
    states: AL GA KY NC SC TN VA
    frequency: occasional
    caution:
      poison: The seeds, bark and leaves are poisonous to people and livestock.
    plant: {habit: shrub, form: thicket, height_ft: [2, 10], spread: 1.2, density: sparse, thorns: sometimes}
    leaf: {length_in: [4, 9], ratio: 1.5, tip: [round, bristle], leaflets: [7, 15], leaflet_in: 1.5, color: green, underside: [pale, green]}
    flower: {color: [pink, magenta, purple], size_in: 1, count: 6}
    fruit: {size_in: 2.4, ratio: 5.5, details: [hairy, spiny]}
    bark: {color: gray-brown, twig: red-brown}
    account:
      look_for: A low locust with stems furred in stiff red bristles and large rose-pink pea flowers.
      description: This southern Appalachian shrub spreads by root suckers into open colonies, many of which never set seed. It has been planted on road banks and mine spoil far outside its home range. Some dwarf wild forms are nearly free of bristles.
      size: Most stems are 2 to 6 ft tall, and a few reach 10 ft.
      leaves: Alternate and 4 to 9 in long, with 7 to 15 broadly oval leaflets, each tipped by a tiny point.
      flowers: About 1 in long and scentless, in short hanging clusters from April to June.
      fruit: A densely bristly pod 2 to 3 in long, seldom formed.
      bark: Gray-brown and fairly smooth once the bristles wear away.
      twigs: Brittle and zigzag, sometimes with small paired spines.
      habitat: Dry ridges, open pine and oak woods, sandhills and old homesites.
    similar:
      Robinia viscosa: Twigs are sticky instead of bristly, and the leaves have more leaflets.
      Robinia pseudoacacia: A tree with smooth twigs and white flowers.
  - id: 393
    latin: Robinia neomexicana
    name: New Mexico locust
    other_names: [New Mexican locust, Southwestern locust]
    states: AZ CA CO NM NV TX UT
    frequency: common
    caution:
      poison: The bark, roots and seeds are poisonous to people.
    plant: {habit: [shrub, tree], form: thicket, height_ft: [3, 26], spread: 1, thorns: always}
    leaf: {length_in: [4, 10], ratio: 1.9, tip: [round, bristle, acute], leaflets: [9, 21], leaflet_in: 1.2, color: blue-green, underside: [hairy, pale], autumn: yellow}
    flower: {color: [pink, lavender, purple, white], size_in: 0.85}
    fruit: {size_in: 3, ratio: 8, details: hairy}
    bark: {type: furrowed, color: gray-brown, twig: red-brown, relief: fine}
    account:
      look_for: A spiny mountain shrub or small tree with blue-green compound leaves and drooping clusters of pink pea flowers.
      description: After a forest fire this locust sprouts from its roots and, with Gambel oak, can cover whole slopes in prickly thickets. It holds the soil and enriches it until conifers return. Deer and elk browse the new shoots. It stands drought well and is planted for its flowers along highways and on lawns.
      size: Commonly a shrub 3 to 15 ft tall with several stems, sometimes a dense-crowned tree of 26 ft with a trunk up to 8 in thick.
      leaves: Alternate and 4 to 10 in long, with 9 to 21 oval, finely downy, bristle-tipped leaflets. Each leaflet is untoothed and up to about 1½ in long.
      flowers: Rose pink to purplish or almost white, fragrant and nearly 1 in long. They hang near the branch tips in dense bunches 2 to 4 in long, on sticky-hairy stalks, from May to July.
      fruit: A flat brown pod 2 to 4 in long, usually covered with gland-tipped hairs. Old pods often hang on into the next year.
      bark: Light gray-brown, shallowly furrowed and scaly.
      twigs: Zigzag, reddish and downy, with two stout spines up to ½ in long at each leaf.
      habitat: Canyons, roadsides and openings in pine and fir forest at about 4,000 to 9,000 ft.
    similar:
      Amorpha fruticosa: Has no spines, and bears narrow purple spikes and tiny pods.
  - id: 394
    latin: Robinia pseudoacacia
    name: Black locust
    other_names: [Yellow locust, False acacia]
    states: AL AR GA IL IN KY MD MO NC OH OK PA SC TN VA WV
    frequency: common
    caution:
      poison: The inner bark, leaves and seeds are poisonous to people and especially to horses.
    plant: {habit: tree, form: irregular, height_ft: [30, 100], spread: 0.5, thorns: sometimes, details: crooked}
    leaf: {length_in: [6, 14], ratio: 1.9, tip: [round, notched, bristle], leaflets: [7, 19], leaflet_in: 1.5, color: blue-green, underside: [pale, green]}
    flower: {color: white, size_in: 0.8, eye: yellow}
    fruit: {color: [brown, black, red-brown], size_in: 3.2, ratio: 6.5, cluster: raceme, count: 3}
    bark: {type: interlacing, color: gray-brown, inner: orange, twig: red-brown, relief: coarse}
    account:
      look_for: Deeply furrowed, ropy bark, blue-green leaves with rounded leaflets, and short spines in pairs on the twigs.
      description: A fast-growing tree with a narrow, ragged crown, usually in groves that arise from root suckers. Native to the Appalachians and Ozarks, it was planted everywhere for rot-proof fence posts and now grows wild in nearly every state. Leaf-mining beetles often brown it by late summer.
      size: Usually 30 to 70 ft tall, up to 100 ft, with a trunk 1 to 2½ ft thick.
      leaves: Alternate and 6 to 14 in long, with 7 to 19 thin, untoothed oval leaflets that fold at night. They drop with little color.
      flowers: White with a yellow spot, pealike and very fragrant, in hanging clusters 4 to 8 in long from April to June.
      fruit: A smooth, flat, dark pod 2 to 4 in long that splits on the tree in winter. It holds 4 to 8 mottled, kidney-shaped seeds.
      bark: Thick and gray-brown, with coarse crisscrossing ridges.
      twigs: Zigzag and angled, with hidden buds. Spines are largest on sprouts and may be missing high in the crown.
      habitat: Old fields, roadsides, cutover slopes and other sunny, well-drained ground.
    similar:
      Gleditsia triacanthos: Has long branched thorns, much smaller leaflets and foot-long pods.
      Amorpha fruticosa: A spineless shrub with upright purple spikes.
      Robinia viscosa: Has sticky twigs and pink flowers.
  - id: 395
    latin: Robinia viscosa
    name: Clammy locust
    other_names: [Hartweg's locust]
    synonyms: [Robinia hartwigii]
    states: AL GA NC SC TN VA
    frequency: scarce
    rare: true
    caution:
      poison: Like other locusts, it has poisonous seeds and bark.
    plant: {habit: [tree, shrub], form: irregular, height_ft: [8, 40], spread: 0.7, thorns: sometimes}
    leaf: {length_in: [5, 12], ratio: 2, tip: [round, acute, bristle], leaflets: [13, 25], leaflet_in: 1.4, color: dark, underside: [pale, hairy]}
    flower: {color: pink, size_in: 0.8, eye: yellow}
    fruit: {size_in: 2.7, ratio: 6, details: hairy}
    bark: {type: smooth, color: gray-brown, twig: dark-brown}
    account:
      look_for: A small pink-flowered locust whose dark twigs and leafstalks glisten with sticky glands.
      description: Truly wild stands are few and center on the mountains of the Carolinas. The plant was long grown in dooryards, however, and its suckering colonies persist around old homesites as far north as Canada.
      size: Often a shrub of 8 to 15 ft, at most a slender tree of 40 ft.
      leaves: Alternate and 5 to 12 in long, with 13 to 25 oval leaflets, dark above and paler and slightly downy beneath.
      flowers: Pale rose with a yellow blotch and no scent, in short, crowded clusters from May to July.
      fruit: A narrow pod 2 to 3½ in long, coated with clammy hairs.
      bark: Thin, fairly smooth and brown tinged with red.
      twigs: Dark red-brown and tacky, with small spines or none.
      habitat: Dry ridges, open woods and the edges of granite domes.
    similar:
      Robinia hispida: Twigs usually bear long bristles and are not sticky, and the leaflets are fewer.
      Robinia pseudoacacia: Larger, with dry, smooth twigs and fragrant white flowers.
