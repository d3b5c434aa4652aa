shared:
  leaf: {type: simple, arrangement: alternate, base: wedge, veins: faint, underside: white-felt}
  flower: {type: cup, size_in: 0.12, petals: 6}
  fruit: {type: nutlets, color: [red-brown, brown], size_in: 0.1, cluster: flat}
species:
  - id: 710
    latin: Eriogonum corymbosum
    name: Crispleaf buckwheat
    other_names: [Crispleaf wild buckwheat, Fremont's buckwheat]
    states: AZ CO NM NV UT WY
    frequency: common
    plant: {habit: shrub, form: mound, height_ft: [1, 4], spread: 1.7, density: dense}
    leaf: {persistence: [deciduous, evergreen], length_in: [0.4, 1.75], outline: [elliptic, lance, round], ratio: 1.9, margin: [wavy, entire], tip: [round, acute], stalk: 0.3, color: gray-green}
    flower: {color: [white, cream, yellow, pink], cluster: flat}
    bark: {color: gray-brown, twig: light-gray}
    account:
      look_for: A near-perfect dome of finely forked twigs, smothered in tiny white or yellow flowers in fall.
      description: A characteristic shrub of the Colorado Plateau's badlands and slickrock country. The leaves stay low inside, under an outer shell of interlocking flower stalks that dries to a rich rust color and keeps its shape all winter.
      size: From 1 to 4 ft tall and up to 6 ft across.
      leaves: Alternate, oval and stalked, about ½ to 1¾ in long, often crinkled along the edge, with white wool beneath.
      flowers: Six-parted and ⅛ in wide, in flat sprays that merge over the whole bush from July to October.
      fruit: A minute, three-angled brown seed held within the withered flower.
      bark: Gray-brown and shreddy at the woody base.
      twigs: Whitened with felt and branching at wide angles.
      habitat: Shale slopes, sandy washes, mesas and roadsides, mostly from 4,000 to 8,000 ft.
    similar:
      Eriogonum microtheca: A smaller, looser plant with narrow leaves and separate little flower clusters.
      Ericameria nauseosa: Has threadlike leaves, yellow brushlike heads and fluffy seeds.
  - id: 711
    latin: Eriogonum fasciculatum
    name: California buckwheat
    other_names: [Flat-top buckwheat, Eastern Mojave buckwheat]
    synonyms: [Eriogonum polifolium]
    states: AZ CA NV UT
    frequency: common
    plant: {habit: shrub, form: mound, height_ft: [1, 5], spread: 1.6}
    leaf: {type: [simple, heath], arrangement: [alternate, whorled], persistence: [evergreen, deciduous], length_in: [0.25, 0.75], outline: [linear, oblanceolate], ratio: 5.5, margin: entire, tip: [acute, round], stalk: 0, color: green, details: [rolled, clustered]}
    flower: {color: [white, pink, cream], cluster: head, posture: erect}
    fruit: {cluster: head}
    bark: {type: fibrous, color: red-brown, twig: red-brown}
    account:
      look_for: Bundles of tiny, rosemarylike leaves below creamy pompoms that dry to a deep rust.
      description: Among the most abundant shrubs of Southern California, where its old flower heads tint whole hillsides red-brown in fall. Coastal plants are green and desert ones gray with down. Bees and small blue butterflies swarm over it in summer.
      size: Typically 1 to 3 ft tall, up to 5 ft, and spreading widely.
      leaves: Leathery and ¼ to ¾ in long, in tufts along the stem, with the edges rolled over a woolly white underside.
      flowers: White or pinkish, in dense heads at the ends of bare, umbrella-branched stalks, mainly from April to September.
      fruit: A shiny, angled seed smaller than a pinhead, hidden in the papery flower.
      bark: Reddish brown, graying with age and peeling in thin strings.
      twigs: Slender, brittle and often lying outward.
      habitat: Sage scrub, chaparral edges, road cuts and rocky desert slopes, to about 7,500 ft.
    similar:
      Adenostoma fasciculatum: A taller shrub whose needle leaves are green all around, with pointed flower sprays.
      Eriogonum microtheca: Its leaves are mostly set singly, and its flowers form open, flat sprays.
  - id: 712
    latin: Eriogonum microtheca
    name: Slender buckwheat
    other_names: [Slender wild buckwheat, Slenderbush buckwheat]
    synonyms: [Eriogonum microthecum, Eriogonum simpsonii]
    states: AZ CA CO ID MT NM NV OR UT WA WY
    frequency: common
    plant: {habit: shrub, form: open, height_ft: [0.3, 3], spread: 1.4, density: sparse}
    leaf: {persistence: [deciduous, evergreen], length_in: [0.25, 1], outline: [elliptic, linear, oblanceolate], ratio: 4, margin: entire, tip: acute, stalk: 0.12, color: gray-green, details: rolled}
    flower: {color: [white, pink, yellow], cluster: flat, details: loose}
    bark: {color: brown, twig: gray}
    account:
      look_for: A wispy, shin-high shrub among sagebrush, with narrow white-backed leaves and small, flat, pinkish flower sprays.
      description: This modest plant is scattered through most of the interior West but seldom noticed until it blooms, after nearly everything else has dried. Its many varieties range from upright desert bushes to dwarfs on alpine ridges.
      size: Usually 8 to 18 in tall, with extremes of 4 in and 3 ft.
      leaves: Alternate and ¼ to 1 in long, thinly cobwebby above, felted below and frequently rolled under at the sides.
      flowers: White with rosy midribs, or yellow in some regions, in forking clusters 1 to 2 in wide from July to October.
      fruit: One tiny, three-sided seed inside each reddening flower.
      bark: Brown and loosely fibrous.
      twigs: Thin, with patchy gray wool, leafy for about half their length.
      habitat: Sagebrush flats, pinyon-juniper woodland and stony slopes, to above 10,000 ft.
    similar:
      Eriogonum corymbosum: Forms a large, dense dome and has broader, wavy leaves.
      Gutierrezia sarothrae: Has green, resinous, threadlike leaves and tiny yellow daisies.
