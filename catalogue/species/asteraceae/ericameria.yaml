shared:
  plant: {habit: shrub}
  leaf: {arrangement: alternate, outline: linear, margin: entire, tip: acute, base: wedge, veins: faint, stalk: 0, underside: green}
  flower: {color: yellow, type: brush}
  fruit: {type: tuft, color: [tan, white]}
species:
  - id: 99
    latin: Ericameria ericoides
    name: Mock heather
    other_names: [California goldenbush, Heather goldenbush]
    synonyms: [Haplopappus ericoides]
    states: CA
    frequency: common
    plant: {form: mound, height_ft: [1, 5], spread: 1.4, density: dense}
    leaf: {type: [heath, simple], persistence: evergreen, length_in: [0.12, 0.75], ratio: 9, tip: [acute, round], color: green, scent: faint, details: clustered}
    flower: {size_in: 0.35, cluster: panicle}
    fruit: {size_in: 0.25, cluster: panicle}
    bark: {color: gray-brown, twig: green}
    account:
      look_for: A compact dune shrub with tiny bunched needles like a heather's, topped with yellow in fall.
      description: Mock heather is a leading shrub on old, settled dunes along the central California coast, where it grows with bush lupines. Its deep green mounds stand out among gray neighbors, and it flowers when most of them have finished.
      size: Usually 1 to 3 ft tall, sometimes 5 ft, and broader than high.
      leaves: Evergreen, resinous and nearly cylindrical, mostly ⅛ to ¾ in long, each with a fan of shorter leaves at its base.
      flowers: Small heads with only 2 to 6 short rays, crowded at the branch ends from August to November.
      fruit: Slim seeds with tawny bristles about ¼ in long.
      bark: Gray-brown, roughening on half-buried stems.
      twigs: Erect, slightly downy and densely leafy.
      habitat: Coastal dunes and sandy hills a short way inland.
    similar:
      Adenostoma fasciculatum: Taller, with shredding gray-brown bark and white flowers in late spring.
      Eriogonum fasciculatum: Leaves are white beneath, and the flower clusters are pinkish white, aging to rust.
  - id: 100
    latin: Ericameria laricifolia
    name: Turpentine bush
    other_names: [Larchleaf goldenweed]
    synonyms: [Haplopappus laricifolius]
    states: AZ CA NM NV TX UT
    frequency: common
    plant: {form: mound, height_ft: [1, 3.5], spread: 1.2, density: dense}
    leaf: {type: [heath, simple], persistence: evergreen, length_in: [0.4, 0.8], ratio: 10, color: green, scent: strong}
    flower: {size_in: 0.4, cluster: flat}
    fruit: {size_in: 0.25, cluster: flat}
    bark: {color: gray, twig: green}
    account:
      look_for: A tidy emerald bush with crowded, sticky, needlelike leaves that smell of turpentine.
      description: Out of bloom it could pass for a dwarf conifer wedged among the rocks. It keeps its rich color through heat and frost, then disappears under golden flowers in autumn. It is widely planted along desert streets.
      size: From 1 to 3½ ft tall, with a broad, rounded top.
      leaves: Alternate, evergreen and about ½ to ¾ in long, pitted with resin glands and pointing upward along the stem.
      flowers: Small heads with a few narrow rays, in dense clusters between August and January.
      fruit: Hairy seeds in fluffy, pale tan tufts that linger into winter.
      bark: Gray and somewhat shreddy on the bare lower stems.
      twigs: Upright, green and gummy when young.
      habitat: Rocky slopes, mesas and canyon walls from upper desert to oak woodland, at about 3,000 to 6,500 ft.
    similar:
      Gutierrezia sarothrae: Woody only at the base, with longer, sparser leaves and tinier heads.
      Ericameria linearifolia: Bears large, solitary daisies in spring.
      Peucephyllum schottii: A larger shrub of low, hot canyons, with single rayless heads.
  - id: 101
    latin: Ericameria linearifolia
    name: Narrowleaf goldenbush
    other_names: [Interior goldenbush]
    synonyms: [Haplopappus linearifolius, Stenotopsis linearifolia]
    states: AZ CA NV UT
    frequency: common
    plant: {form: bushy, height_ft: [1.5, 5], spread: 1.1}
    leaf: {type: [simple, heath], persistence: [evergreen, deciduous], length_in: [0.5, 2], ratio: 14, color: green, scent: strong, details: clustered}
    flower: {type: daisy, size_in: 1.4, petals: 14, eye: yellow}
    fruit: {color: white, size_in: 0.4}
    bark: {color: gray-brown, twig: tan}
    account:
      look_for: A resinous, narrow-leaved bush covered in spring with full-sized yellow daisies, each on its own stalk.
      description: Most goldenbushes have small heads and bloom in fall, so this one is easy to name in season. It brightens juniper and Joshua tree country and the dry inner Coast Ranges, sometimes flowering so heavily that the foliage is hidden.
      size: Generally 1½ to 4 ft tall, up to 5 ft.
      leaves: Alternate, crowded and ½ to 2 in long, slightly narrowed toward the base and dotted with aromatic glands.
      flowers: Heads ¾ to 2 in across, with up to 18 rays around a yellow center, from March to May.
      fruit: Silky seeds under bright white bristles that soon fall away.
      bark: Gray-brown and fibrous on old wood.
      twigs: Erect and sticky, green at first and then tan.
      habitat: Dry rocky or sandy slopes and high desert flats up to about 6,500 ft.
    similar:
      Ericameria laricifolia: Has shorter leaves and clusters of small heads in autumn.
      Bahiopsis parishii: Its daisies rise above rough, triangular leaves.
  - id: 102
    latin: Ericameria nauseosa
    name: Rubber rabbitbrush
    other_names: [Chamisa, Gray rabbitbrush]
    synonyms: [Chrysothamnus nauseosus]
    states: AZ CA CO ID KS MT ND NE NM NV OK OR SD TX UT WA WY
    frequency: common
    plant: {form: broom, height_ft: [0.5, 8], spread: 1.2, density: dense}
    leaf: {type: [simple, heath], persistence: [deciduous, evergreen], length_in: [0.4, 3], ratio: 20, color: gray-green, underside: [hairy, white-felt, green], scent: faint}
    flower: {size_in: 0.45, cluster: flat}
    fruit: {size_in: 0.4, cluster: flat}
    bark: {color: gray-brown, type: fibrous, twig: light-gray}
    account:
      look_for: A rounded sheaf of flexible, felt-covered stems and narrow leaves, capped with gold in early fall.
      description: This is the yellow shrub that lines western highways in September. Its many forms range from nearly white to yellow-green, but all have matted wool on the twigs that a fingernail will scrape away. The sap contains a little true rubber.
      size: Usually 2 to 5 ft tall, with dwarf forms of 6 in and giants of 8 ft.
      leaves: Alternate, about ½ to 3 in long and seldom over ⅛ in wide, untwisted, often with an odor that some find fruity and others foul.
      flowers: Narrow rayless heads of five florets, packed in domed clusters from August to October and busy with butterflies.
      fruit: Fluffy, straw-colored tufts that keep the bush pale well into winter.
      bark: Gray-brown, fibrous and somewhat shredding.
      twigs: Straight and pliant, often carrying cottony white galls.
      habitat: Roadsides, washes, overgrazed range and other open ground, from plains to high mountain valleys.
    similar:
      Chrysothamnus viscidiflorus: Twigs are brittle and lack felt, and the green leaves twist.
      Ericameria parryi: Lower, with heads in leafy, elongated clusters and long-pointed bracts.
      Tetradymia canescens: Has shorter leaves and blooms earlier, with only four or five bracts to a head.
  - id: 103
    latin: Ericameria parryi
    name: Parry's rabbitbrush
    synonyms: [Chrysothamnus parryi]
    states: AZ CA CO ID MT NE NM NV OR SD UT WY
    frequency: occasional
    plant: {form: broom, height_ft: [0.5, 3], spread: 1.3}
    leaf: {type: simple, persistence: deciduous, length_in: [0.5, 3], outline: [linear, oblanceolate], ratio: 13, color: green, underside: [green, hairy], scent: faint}
    flower: {color: [yellow, cream], size_in: 0.55, cluster: raceme, posture: erect}
    fruit: {size_in: 0.45, cluster: raceme}
    bark: {color: brown, type: fibrous, twig: white}
    account:
      look_for: A low mountain rabbitbrush with felted stems and yellow heads strung along the leafy tips instead of in a dome.
      description: Less showy than its roadside relatives, it grows scattered through high parks and dry forest openings. About a dozen regional varieties are known. In several of them the uppermost leaves stick out beyond the flowers.
      size: Mostly 1 to 2 ft tall, from 6 in near timberline to 3 ft lower down.
      leaves: Alternate, narrow and ½ to 3 in long, green or grayish and sometimes a little sticky.
      flowers: Rayless, rather pale heads about ½ in long, wrapped in papery bracts with drawn-out points, from July to September.
      fruit: Silky seeds carrying buff bristles, ripe in autumn.
      bark: Brown and stringy on the short basal stems.
      twigs: Ascending, with a close white or greenish wool.
      habitat: Open slopes among sagebrush, ponderosa pine or aspen, up to about 11,500 ft. It increases along roads and on grazed ground.
    similar:
      Ericameria nauseosa: Usually larger, with rounded flower clusters and bracts that lack long tips.
      Chrysothamnus viscidiflorus: Has twisted leaves on stems without wool.
