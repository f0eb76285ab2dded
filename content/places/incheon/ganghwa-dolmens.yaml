id: tour-125565
region: incheon
lat: 37.773379
lng: 126.43746
address: 인천광역시 강화군 하점면 부근리
importance: 3
category: history
placeType: tomb
designation: historic-site
era: prehistoric
worldHeritageId: 977
texts:
  ko:
    name: 강화 고인돌 유적
    description: 들판에 놓인 거대한 돌 탁자는 청동기 시대의 무덤입니다. 이 부근리 고인돌은 높이가 2.6미터이고, 길이 6미터가 넘는 덮개돌을 비스듬히 기운 받침돌 두 개가 떠받치고 있습니다. 기계 없이 이런 돌을 옮기려면 수많은 사람이 필요했을 테니, 그들을 움직일 지배자가 있었다는 증거로 여겨집니다. 강화의 고인돌은 2000년 고창, 화순의 유적과 함께 세계유산이 되었습니다. 한 바퀴 돌며 트인 양 끝을 살펴보십시오. 본래는 판석으로 막혀 무덤방을 이루었던 것으로 보입니다.
  en:
    name: Ganghwa Dolmen Site
    description: The giant stone table in this field is a Bronze Age tomb. The Bugeun-ri dolmen stands 2.6 metres high, its capstone, over six metres long, resting on two leaning slabs. Moving such stones without machines took many hands, which suggests a ruler able to command them. Ganghwa's dolmens joined the World Heritage List in 2000, together with those of Gochang and Hwasun. Walk all the way around and look through the open ends. Further slabs probably once closed them to form a burial chamber.
  ja:
    name: 江華支石墓遺跡
    description: 野原に立つ巨大な石のテーブルは、青銅器時代の墓です。この富近里の支石墓は高さ2.6メートルで、長さ6メートルを超える蓋石を、傾いた二枚の石が支えています。機械なしでこれほどの石を運ぶには大勢の手が必要で、人々を動かせる支配者がいた証しと考えられています。江華の支石墓は2000年、高敞、和順の遺跡とともに世界遺産になりました。ひと回りして、開いた両端をのぞいてください。もとは板石でふさがれ、墓室になっていたとみられます。
  zh-Hans:
    name: 江华支石墓遗址
    description: 田野上这张巨大的石桌，是青铜器时代的坟墓。富近里支石墓高2.6米，长逾六米的盖石由两块倾斜的石板支撑。没有机械却要搬动这样的巨石，必须动用大量人力，可见当时已有能号令众人的统治者。2000年，江华的支石墓与高敞、和顺的遗址一同列入世界遗产。请绕行一周，看看敞开的两端，那里原先很可能也有石板封堵，围成一间墓室。
  es:
    name: Dólmenes de Ganghwa
    description: 'La gigantesca mesa de piedra de este campo es una tumba de la Edad del Bronce. El dolmen de Bugeun-ri mide 2,6 metros de alto, y su cubierta, de más de seis metros, descansa sobre dos losas inclinadas. Mover tales piedras sin máquinas exigía muchos brazos, lo que sugiere un jefe capaz de dirigirlos. Los dólmenes de Ganghwa son Patrimonio Mundial desde 2000, junto con los de Gochang y Hwasun. Rodéelo y mire por sus extremos abiertos: probablemente otras losas los cerraban para formar la cámara funeraria.'
  pt:
    name: Dolmens de Ganghwa
    description: 'A gigantesca mesa de pedra neste campo é um túmulo da Idade do Bronze. O dólmen de Bugeun-ri tem 2,6 metros de altura, e sua cobertura, de mais de seis metros, repousa sobre duas lajes inclinadas. Mover pedras assim sem máquinas exigia muitos braços, o que sugere um chefe capaz de comandá-los. Os dolmens de Ganghwa são Patrimônio Mundial desde 2000, junto com os de Gochang e Hwasun. Dê a volta e olhe pelas extremidades abertas: outras lajes provavelmente as fechavam, formando a câmara funerária.'
  vi:
    name: Di tích mộ đá Ganghwa
    description: Chiếc bàn đá khổng lồ giữa cánh đồng là một ngôi mộ thời đồ đồng. Mộ đá Bugeun-ri cao 2,6 mét, phiến nắp dài hơn sáu mét tựa trên hai tấm đá nghiêng. Di chuyển đá lớn như vậy mà không có máy móc cần rất nhiều sức người, cho thấy đã có thủ lĩnh đủ quyền huy động họ. Mộ đá Ganghwa trở thành Di sản Thế giới năm 2000, cùng với Gochang và Hwasun. Hãy đi một vòng và nhìn qua hai đầu để trống. Có lẽ xưa kia chúng được bịt bằng phiến đá để tạo thành buồng mộ.
  th:
    name: แหล่งสุสานหินคังฮวา
    description: โต๊ะหินยักษ์กลางทุ่งนี้คือสุสานยุคสำริด สุสานหินพูกึนรีสูง 2.6 เมตร แผ่นหินด้านบนยาวกว่าหกเมตรวางอยู่บนหินเอียงสองแผ่น การเคลื่อนหินขนาดนี้โดยไม่มีเครื่องจักรต้องใช้คนจำนวนมาก จึงบ่งชี้ว่ามีผู้ปกครองที่สั่งการได้ สุสานหินของคังฮวาได้เป็นมรดกโลกใน ค.ศ. 2000 พร้อมกับแหล่งที่โคชังและฮวาซุน ลองเดินวนรอบแล้วมองผ่านปลายสองด้านที่เปิดโล่ง เดิมน่าจะมีแผ่นหินปิดไว้เป็นห้องฝังศพ
  id:
    name: Situs Dolmen Ganghwa
    description: Meja batu raksasa di padang ini adalah makam Zaman Perunggu. Dolmen Bugeun-ri tingginya 2,6 meter, dengan batu penutup sepanjang lebih dari enam meter yang bertumpu pada dua lempeng miring. Memindahkan batu sebesar itu tanpa mesin memerlukan banyak tenaga, pertanda adanya penguasa yang mampu mengerahkannya. Dolmen Ganghwa menjadi Warisan Dunia pada 2000, bersama dolmen Gochang dan Hwasun. Kelilingi dan tengoklah kedua ujungnya yang terbuka. Dahulu lempeng lain mungkin menutupnya hingga membentuk bilik kubur.
