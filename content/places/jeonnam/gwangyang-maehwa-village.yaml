id: tour-126669
region: jeonnam
lat: 35.07858
lng: 127.720519
address: 전남 광양시 다압면 목길 34-2
importance: 2
category: nature
placeType: village
isTop100: true
petPolicy: allowed
texts:
  ko:
    name: 광양 매화마을
    description: 매화는 잎보다 먼저, 추위가 가시기도 전에 피어 옛 선비들이 지조의 상징으로 아낀 꽃입니다. 해마다 3월이면 섬진강 하류의 이 마을에서 백운산 자락이 온통 매화로 하얗게 덮이고, 봄을 먼저 만나려는 사람들이 축제에 모여듭니다. 가까이 다가가면 벚꽃과 달리 꽃이 가지에 바짝 붙어 있고 달콤한 향이 납니다. 흰 꽃 사이의 분홍과 진홍빛 나무도 찾아보시기 바랍니다. 비탈길을 오르면 강의 모래톱과 건너편 하동 땅이 내려다보입니다.
  en:
    name: Gwangyang Maehwa Village
    description: "Maehwa, the plum blossom, opens before its leaves and before the cold has gone, so Korean scholars loved it as an emblem of integrity. Each March it whitens the slopes of Mount Baegunsan above the lower Seomjin River, and festival crowds arrive to meet the spring early. Look closely: unlike cherry blossoms, the flowers sit tight against the branch and smell sweet. Pink and crimson trees stand among the white. Climb the lanes for a view over the river's sandbanks to Hadong on the far shore."
  ja:
    name: 光陽梅花村
    description: 梅は葉より先に、寒さの残るうちに咲くため、昔の文人が節操の象徴として愛した花です。毎年3月になると、蟾津江下流のこの村では白雲山のすそ野が梅で白く覆われ、一足早い春を求める人々が祭りに集まります。近づいて見ると、桜と違って花が枝にぴったり付き、甘い香りがします。白い花の間にある薄紅や深紅の木も探してみてください。坂道を上ると、川の砂州と対岸の河東を見渡せます。
  zh-Hans:
    name: 光阳梅花村
    description: 梅花先叶而开，不等寒意退去便已绽放，因此被古代文人视为气节的象征。每年三月，蟾津江下游这座村庄所在的白云山山麓被梅花染成一片雪白，想早些迎接春天的人们纷纷赶来参加庆典。凑近看，梅花与樱花不同，花朵紧贴枝条，还带着甜香。白梅之间，也点缀着粉色和深红色的花树。沿坡道而上，可以俯瞰江中的沙洲和对岸的河东。
  es:
    name: Aldea Maehwa de Gwangyang
    description: 'La maehwa, flor del ciruelo, se abre antes que las hojas y antes de que acabe el frío, y por eso los letrados coreanos la amaban como emblema de integridad. Cada marzo blanquea las laderas del monte Baegunsan sobre el bajo río Seomjin, y el festival atrae a quienes quieren adelantarse a la primavera. Acérquese: a diferencia de las del cerezo, las flores nacen pegadas a la rama y huelen dulce. Entre las blancas las hay rosas y carmesíes. Suba por los caminos para ver los arenales del río y Hadong en la otra orilla.'
  pt:
    name: Aldeia Maehwa de Gwangyang
    description: 'A maehwa, flor da ameixeira, abre antes das folhas e antes de o frio acabar, e por isso os letrados coreanos a amavam como emblema de integridade. Todo mês de março ela branqueia as encostas do monte Baegunsan, sobre o baixo rio Seomjin, e o festival atrai quem quer encontrar a primavera mais cedo. Chegue perto: ao contrário das de cerejeira, as flores nascem coladas ao galho e têm perfume doce. Entre as brancas há outras rosadas e carmesins. Suba as ladeiras para ver os bancos de areia do rio e Hadong na outra margem.'
  vi:
    name: Làng hoa mơ Gwangyang
    description: 'Maehwa, tức hoa mơ, nở trước khi ra lá và khi trời còn lạnh, nên được nho sĩ xưa yêu quý như biểu tượng của khí tiết. Mỗi tháng ba, hoa phủ trắng sườn núi Baegunsan bên hạ lưu sông Seomjin, và người đi hội kéo về đón xuân sớm. Hãy nhìn gần: khác với anh đào, hoa mơ mọc sát cành và có hương ngọt. Xen giữa sắc trắng là những cây hồng phấn và đỏ thắm. Theo đường dốc đi lên, bạn sẽ thấy các bãi cát ven sông và đất Hadong ở bờ bên kia.'
  th:
    name: หมู่บ้านดอกบ๊วยควังยัง
    description: แมฮวาหรือดอกบ๊วยบานก่อนผลิใบและก่อนความหนาวจะจางไป บัณฑิตเกาหลีจึงรักดอกไม้นี้ในฐานะสัญลักษณ์ของความซื่อตรง ทุกเดือนมีนาคม ลาดเขาแพกุนซานริมแม่น้ำซอมจินตอนล่างจะขาวโพลน และผู้คนหลั่งไหลมางานเทศกาลเพื่อรับฤดูใบไม้ผลิก่อนใคร ดูใกล้ ๆ จะเห็นว่าดอกติดแนบกิ่งและมีกลิ่นหวาน ต่างจากซากุระ ท่ามกลางสีขาวยังมีต้นสีชมพูและแดงเข้ม เดินขึ้นเนินไปจะมองเห็นสันทรายในแม่น้ำและเมืองฮาดงที่ฝั่งตรงข้าม
  id:
    name: Desa Maehwa Gwangyang
    description: 'Maehwa, bunga prem, mekar sebelum daunnya tumbuh dan sebelum dingin berlalu, sehingga dicintai cendekiawan Korea sebagai lambang keteguhan. Setiap Maret bunga ini memutihkan lereng Gunung Baegunsan di hilir Sungai Seomjin, dan pengunjung festival datang menjemput musim semi lebih awal. Amatilah dari dekat: berbeda dengan sakura, bunganya menempel pada dahan dan berbau manis. Di antara yang putih ada pohon merah muda dan merah tua. Dakilah lorongnya untuk melihat gosong pasir sungai dan Hadong di seberang.'
