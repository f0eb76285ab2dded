id: tour-125984
region: chungnam
lat: 36.269703
lng: 126.912311
address: 충청남도 부여군 부여읍 궁남로 52
importance: 3
category: history
placeType: garden
designation: historic-site
era: baekje
isTop100: true
petPolicy: allowed
texts:
  ko:
    name: 궁남지
    description: 삼국사기는 634년 백제 무왕이 궁궐 남쪽에 못을 파고 버드나무를 심은 뒤 신선의 산을 본뜬 섬을 만들었다고 전합니다. 우리나라에서 가장 오래된 인공 정원으로 꼽히는 그 못의 자리로 알려진 곳이며, 지금의 물가와 정자는 현대에 정비한 것입니다. 무왕이 이 못의 용의 아들로 태어나 마를 팔다가 노래 하나로 신라 공주를 아내로 맞았다는 전설도 있습니다. 나무다리를 건너 섬의 포룡정에 앉아 보시기 바랍니다. 7월에는 둘레의 습지가 연꽃으로 가득합니다.
  en:
    name: Gungnamji Pond
    description: A chronicle records that in 634 King Mu of Baekje dug a pond south of his palace, planted willows and built an island to represent the mountain of the immortals. This is its traditional site, counted as Korea's oldest landscaped garden, though the present banks and pavilion are modern. Legend makes the king a son of the pond's dragon, a yam seller who won a Silla princess with a song. Cross the wooden bridge to sit on the island. In July, lotuses fill the surrounding marshes.
  ja:
    name: 宮南池
    description: 三国史記は、634年に百済の武王が宮殿の南に池を掘り、柳を植え、仙人の山をかたどった島を築いたと伝えます。ここは韓国最古の人工庭園とされるその池の跡といわれ、今の岸辺とあずまやは現代に整えられたものです。武王はこの池の龍の子として生まれ、山芋を売って暮らし、一つの歌で新羅の王女を妻にしたという伝説もあります。木の橋を渡り、島の抱龍亭に座ってみてください。七月にはまわりの湿地が蓮の花で埋まります。
  zh-Hans:
    name: 宫南池
    description: '《三国史记》记载，634年百济武王在王宫南面凿池，岸边种柳，池中筑岛以象征仙山。相传这里就是那座池苑的所在，被视为韩国最古老的人工园林，如今的池岸和亭子则是现代修整的。传说武王是池中神龙之子，早年卖山药为生，靠一首歌谣娶到了新罗公主。请走过木桥，到岛上的抱龙亭坐一坐。七月里，四周的湿地开满荷花。'
  es:
    name: Estanque Gungnamji
    description: Cuenta una crónica que en 634 el rey Mu de Baekje cavó un estanque al sur de su palacio, plantó sauces y alzó una isla que evocaba la montaña de los inmortales. La tradición lo sitúa aquí y se considera el jardín artificial más antiguo de Corea, aunque las orillas y el pabellón son modernos. Según la leyenda, el rey era hijo del dragón del estanque, un vendedor de ñames que conquistó con una canción a una princesa de Silla. Cruce el puente de madera y siéntese en la isla. En julio, los lotos cubren el humedal.
  pt:
    name: Lago Gungnamji
    description: Uma crônica conta que, em 634, o rei Mu de Baekje cavou um lago ao sul do palácio, plantou salgueiros e ergueu uma ilha que evocava a montanha dos imortais. A tradição o situa aqui, e ele é tido como o jardim artificial mais antigo da Coreia, embora as margens e o pavilhão sejam modernos. Pela lenda, o rei era filho do dragão do lago, um vendedor de inhames que conquistou uma princesa de Silla com uma canção. Cruze a ponte de madeira e sente-se na ilha. Em julho, os lótus cobrem os brejos ao redor.
  vi:
    name: Ao Gungnamji
    description: Sử chép rằng năm 634, vua Mu của Baekje cho đào ao phía nam cung điện, trồng liễu và đắp đảo tượng trưng núi tiên. Tương truyền ao ấy ở đây và được coi là vườn nhân tạo cổ nhất Hàn Quốc, dù bờ ao và ngôi đình hiện nay mới được dựng lại. Truyền thuyết kể nhà vua là con của rồng dưới ao, từng bán củ mài và cưới được công chúa Silla nhờ một bài hát. Hãy qua cầu gỗ ra ngồi trên đảo. Tháng bảy, sen nở kín các đầm xung quanh.
  th:
    name: สระคุงนัมจี
    description: พงศาวดารบันทึกว่าใน ค.ศ. 634 พระเจ้ามูแห่งแพ็กเจให้ขุดสระทางใต้ของวัง ปลูกต้นหลิว และสร้างเกาะแทนภูเขาของเหล่าเซียน เชื่อกันว่าสระนั้นอยู่ที่นี่ และนับเป็นสวนที่มนุษย์สร้างเก่าแก่ที่สุดของเกาหลี แม้ขอบสระและศาลาปัจจุบันเป็นของใหม่ ตำนานว่าพระองค์เป็นโอรสของมังกรในสระ เคยขายมัน และได้เจ้าหญิงชิลลามาเป็นคู่ด้วยเพลงบทเดียว ลองข้ามสะพานไม้ไปนั่งบนเกาะ เดือนกรกฎาคมบัวจะบานเต็มบึงโดยรอบ
  id:
    name: Kolam Gungnamji
    description: Sebuah babad mencatat bahwa pada 634 Raja Mu dari Baekje menggali kolam di selatan istana, menanam dedalu, dan membuat pulau lambang gunung para dewa. Lokasinya diyakini di sini, dan dianggap taman buatan tertua di Korea, meski tepian dan paviliunnya kini hasil penataan modern. Menurut legenda, sang raja adalah anak naga kolam ini, penjual ubi yang mempersunting putri Silla berkat sebuah lagu. Seberangi jembatan kayu dan duduklah di pulau. Pada bulan Juli, teratai memenuhi rawa di sekelilingnya.
