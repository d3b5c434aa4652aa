shared:
  leaf: {type: simple, arrangement: alternate, persistence: deciduous, margin: [scalloped, wavy, coarse], tip: [round, acute], veins: straight, stalk: 0.1, autumn: yellow}
  flower: {type: ribbon, cluster: axil, petals: 4, details: bare-twig}
  fruit: {type: capsule, also: nut, color: [tan, brown, green], size_in: 0.5, cluster: axil, parts: 2, seed_color: black, details: [beaked, cupped]}
species:
  - id: 522
    latin: Hamamelis vernalis
    name: Ozark witch-hazel
    other_names: [Vernal witch-hazel]
    states: AR MO OK
    frequency: common
    plant: {habit: shrub, form: thicket, height_ft: [5, 12], spread: 1.2}
    leaf: {length_in: [2, 5], outline: [obovate, elliptic, ovate, oblong], ratio: 1.55, base: wedge, color: green, underside: [pale, hairy, green]}
    flower: {color: [orange, red, yellow], size_in: 0.6, eye: wine}
    bark: {type: smooth, color: gray-brown, twig: tan}
    account:
      look_for: Small, spicy-scented, orange or reddish ribbon flowers in midwinter on a creek-bed shrub.
      description: The first woody plant of the Ozark year to bloom, sometimes with ice still on the stream. Its petals roll up on freezing days and unroll in the sun. Suckering roots anchor its thickets against flash floods.
      size: From 5 to 12 ft tall, with many upright stems.
      leaves: Alternate, thickish and 2 to 5 in long, wavy-toothed above a narrowed, only slightly uneven base. Dead ones often cling all winter.
      flowers: Four crinkled petals, each about ⅓ in long, around a dark red center, from January to early April.
      fruit: A hard capsule ½ in long that pops in early fall, firing two black seeds.
      bark: Grayish brown and tight, with pale pores.
      twigs: Densely velvety and tan, with stalked, scaleless buds.
      habitat: Gravel bars and rocky stream banks in the Ozark and Ouachita highlands.
    similar:
      Hamamelis virginiana: A taller shrub of wooded slopes, with longer yellow petals in fall.
      Alnus serrulata: Has finely toothed leaves, catkins and small woody cones.
  - id: 523
    latin: Hamamelis virginiana
    name: American witch-hazel
    other_names: [Witch hazel, Common witch-hazel, Snapping hazel, Winterbloom]
    synonyms: [Hamamelis macrophylla]
    states: AL AR CT DC DE FL GA IA IL IN KY LA MA MD ME MI MN MO MS NC NH NJ NY OH OK PA RI SC TN TX VA VT WI WV
    frequency: common
    plant: {habit: [shrub, tree], form: vase, height_ft: [10, 30], spread: 1.05, bare_trunk: 0.2, stems: 5, details: crooked}
    leaf: {length_in: [1.5, 6.5], outline: [obovate, elliptic, round], ratio: 1.4, base: oblique, color: green, underside: [green, pale, hairy]}
    flower: {color: yellow, size_in: 1.2}
    bark: {type: smooth, color: gray-brown, twig: tan}
    account:
      look_for: Lopsided, wavy-edged leaves, and spidery yellow flowers that open as the leaves fall.
      description: The last shrub of the eastern woods to bloom, with several crooked trunks that lean outward under the oaks. Its capsules take a year to ripen, so flowers and fruit share the twig. Many leaves carry an aphid gall shaped like a witch's hat.
      size: Usually 10 to 20 ft tall, occasionally a tree of 30 ft, with main stems 4 to 10 in thick.
      leaves: Alternate, broadly oval and 1½ to 6½ in long, with large rounded teeth, six or seven pairs of straight veins and one side of the base lower than the other. They unfold rusty with down and turn butter yellow in fall.
      flowers: Lightly fragrant, with four twisted, threadlike petals up to ¾ in long, from October to December. After the petals drop, the small sepal cups stay on through winter.
      fruit: A squat, woody capsule ½ in long that bursts with a snap, shooting two glossy black seeds as far as 30 ft. The gaping husks stay on.
      bark: Light gray-brown, smooth or faintly scaly.
      twigs: Zigzag, ending in a stalked, tawny bud shaped like a scalpel blade. The bud is velvety and has no scales, and the pith is green.
      habitat: Understory of dry to moist woods, ravines and rocky slopes.
    similar:
      Hamamelis vernalis: Grows on Ozark gravel bars and has smaller orange-red flowers in late winter.
      Corylus americana: Leaves are sharply double-toothed and even at the base, and the twigs are bristly.
      Fothergilla major: Bears white bottlebrush flowers in spring and capsules at the twig tips.
