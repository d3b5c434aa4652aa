shared:
  plant: {habit: shrub}
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, margin: fine, tip: [acute, taper], base: wedge, veins: looping, stalk: 0.12, color: dark}
  flower: {type: open, size_in: 0.5, cluster: flat, petals: 5, eye: pink}
  fruit: {type: berry, ratio: 1, cluster: flat}
  bark: {type: lenticelled, color: gray-brown}
species:
  - id: 759
    latin: Aronia arbutifolia
    name: Red chokeberry
    synonyms: [Photinia pyrifolia, Pyrus arbutifolia, Sorbus arbutifolia]
    states: AL AR CT DC DE FL GA KY LA MA MD ME MS NC NH NJ NY OK PA RI SC TN TX VA WV
    frequency: common
    plant: {form: upright, height_ft: [3, 12], spread: 0.6}
    leaf: {length_in: [1.5, 3.5], outline: [elliptic, obovate, oblanceolate], ratio: 2.3, underside: [hairy, white-felt], autumn: red}
    flower: {color: [white, pink], count: 12}
    fruit: {color: red, size_in: 0.27, count: 9, details: crown}
    bark: {twig: gray-brown}
    account:
      look_for: Finely toothed leaves, gray-felted beneath, with a row of tiny dark glands along the top of the midrib.
      description: A leggy, suckering shrub of wet acid ground, most abundant on the coastal plain. It carries its foliage high on bare stems. Birds leave the fruit until late, so the red clusters brighten swamp edges for most of the winter.
      size: Usually 3 to 8 ft tall, now and then 12 ft.
      leaves: Alternate, 1½ to 3½ in long and widest at or above the middle, with dark-tipped teeth. They turn brilliant scarlet in fall.
      flowers: White or blushed, ½ in wide, with five round petals and deep pink anthers, in woolly-stalked flat clusters from March to May.
      fruit: Firm, bright red and about ¼ in across, built like a miniature apple and ripening in September or October.
      bark: Gray-brown to reddish, smooth apart from raised pores.
      twigs: Gray-woolly, with pointed red buds lying flat against them.
      habitat: Bogs, wet pine savannas, swamps and pond margins.
    similar:
      Aronia melanocarpa: Leaves and twigs are hairless, and the fruit is black.
      Ilex verticillata: Red berries sit tight against the twig instead of in stalked clusters.
  - id: 760
    latin: Aronia melanocarpa
    name: Black chokeberry
    other_names: [Aronia]
    synonyms: [Photinia melanocarpa, Pyrus melanocarpa, Sorbus melanocarpa]
    states: AL AR CT DC DE GA IA IL IN KY MA MD ME MI MN MO MS NC NH NJ NY OH PA RI SC TN VA VT WI WV
    frequency: common
    plant: {form: thicket, height_ft: [2, 10], spread: 1.2}
    leaf: {length_in: [1, 3], outline: [obovate, elliptic], ratio: 1.9, underside: [green, pale], autumn: wine, details: glossy}
    flower: {color: white, count: 9}
    fruit: {color: [black, purple], size_in: 0.35, count: 7, posture: hanging}
    bark: {twig: red-brown}
    account:
      look_for: Glossy, hairless leaves with minute black glands on the upper midrib, and hanging clusters of black fruit.
      description: A low, colony-forming shrub that is equally at home in a northern bog and on a windswept granite summit. Plants with slightly hairy leaves and dark purple fruit, known as purple chokeberry, come from crosses with the red species.
      size: Mostly 2 to 5 ft tall, up to 10 ft in wet ground.
      leaves: Alternate, 1 to 3 in long, broadest toward the abruptly pointed tip and edged with even, fine teeth. Fall color is crimson to wine.
      flowers: Five-petaled, white and ½ in wide, with pink anthers, on smooth stalks in May and June.
      fruit: Shiny, about ⅓ in wide and puckered at the end. It ripens in late summer and soon shrivels or drops.
      bark: Brownish gray, flecked with diamond-shaped pores.
      twigs: Slender and hairless, with flattened, dark red buds.
      habitat: Peatlands, damp sandy thickets, barrens, ledges and mountain balds.
    similar:
      Aronia arbutifolia: Leaves are gray-felted beneath, and the fruit is red.
      Prunus virginiana: Flowers and one-stoned cherries hang in long, narrow clusters.
      Gaylussacia baccata: Leaves are untoothed and glitter with yellow resin dots.
