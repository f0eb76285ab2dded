id: tour-127985
region: gyeongbuk
lat: 35.837444
lng: 129.23283
address: 경상북도 경주시 구황동
importance: 2
category: history
placeType: historic-site
designation: historic-site
era: silla
worldHeritageId: 976
texts:
  ko:
    name: 황룡사지
    description: 이 빈 들판에서는 상상력이 필요합니다. 553년 진흥왕은 궁궐을 지으려다 누런 용이 나타났다는 말에 절로 바꾸었고, 90여 년에 걸쳐 신라 최대의 사찰이 완성되었습니다. 선덕여왕은 백제의 장인 아비지를 불러 약 80미터의 구층 목탑을 세웠습니다. 층마다 신라를 위협하는 이웃 나라를 뜻했습니다. 모든 것은 1238년 몽골의 침입으로 불탔습니다. 줄지은 주춧돌 한가운데의 큰 돌이 탑의 중심입니다. 그 곁에 서서 25층이 넘는 건물의 높이를 그려 보십시오.
  en:
    name: Hwangnyongsa Temple Site
    description: This empty field asks for imagination. In 553, King Jinheung was building a palace here when a yellow dragon reportedly appeared, so he made it a temple instead. Over some ninety years it became the largest in Silla. Queen Seondeok hired the Baekje architect Abiji to add a wooden pagoda about eighty metres tall, its nine storeys representing hostile neighbours. Mongol invaders burned everything in 1238. Find the massive block amid the grid of foundation stones, which marks the pagoda's centre, and picture a building over twenty-five floors high.
  ja:
    name: 皇龍寺跡
    description: この何もない野原では想像力が必要です。553年、真興王は宮殿を建てる途中で黄色い龍が現れたと聞いて寺に改め、90年余りをかけて新羅最大の寺院が完成しました。善徳女王は百済の名工、阿非知を招き、高さ約80メートルの九重の木塔を建てます。各層は新羅を脅かす隣国を表しました。すべては1238年、モンゴルの侵攻で焼けました。並んだ礎石の真ん中の大石が塔の中心です。そばに立ち、25階建てを超える高さを思い描いてください。
  zh-Hans:
    name: 皇龙寺遗址
    description: 站在这片空旷的原野上，需要一点想象力。553年，真兴王本想在此建宫，听说有黄龙现身，便改建为寺，历经九十多年建成新罗最大的寺院。善德女王请来百济工匠阿非知，造起高约八十米的九层木塔，每层代表一个威胁新罗的邻邦。1238年，一切毁于蒙古入侵的战火。成排础石正中的巨石就是塔心所在，不妨站到旁边，想象一座超过二十五层的高楼。
  es:
    name: Sitio del templo Hwangnyongsa
    description: Este campo vacío pide imaginación. En 553, el rey Jinheung construía aquí un palacio cuando, según se cuenta, apareció un dragón amarillo, y decidió hacer un templo. En unos noventa años llegó a ser el mayor de Silla. La reina Seondeok encargó a Abiji, arquitecto de Baekje, una pagoda de madera de unos ochenta metros, cuyos nueve pisos representaban a vecinos hostiles. Los mongoles lo quemaron todo en 1238. Busque el gran bloque que marca su centro entre las basas alineadas e imagine un edificio de más de veinticinco plantas.
  pt:
    name: Sítio do Templo Hwangnyongsa
    description: Este campo vazio pede imaginação. Em 553, o rei Jinheung construía aqui um palácio quando, conta-se, surgiu um dragão amarelo, e ele decidiu fazer um templo. Em cerca de noventa anos, tornou-se o maior de Silla. A rainha Seondeok encomendou a Abiji, arquiteto de Baekje, um pagode de madeira de uns oitenta metros, cujos nove andares representavam vizinhos hostis. Os mongóis queimaram tudo em 1238. Procure o grande bloco que marca o centro entre as bases alinhadas e imagine um prédio de mais de vinte e cinco andares.
  vi:
    name: Di tích chùa Hwangnyongsa
    description: Cánh đồng trống này cần đến trí tưởng tượng. Năm 553, vua Jinheung đang xây cung điện thì nghe tin rồng vàng hiện ra, bèn đổi thành chùa. Sau khoảng chín mươi năm, đây thành ngôi chùa lớn nhất Silla. Nữ vương Seondeok mời thợ cả Abiji của Baekje dựng tháp gỗ cao chừng tám mươi mét, chín tầng tượng trưng cho các nước láng giềng thù địch. Quân Mông Cổ thiêu rụi tất cả năm 1238. Hãy tìm khối đá lớn đánh dấu tâm tháp giữa các hàng chân tảng và hình dung một tòa nhà hơn hai mươi lăm tầng.
  th:
    name: ซากวัดฮวังนยงซา
    description: ทุ่งโล่งแห่งนี้ต้องอาศัยจินตนาการ ใน ค.ศ. 553 พระเจ้าชินฮึงกำลังสร้างวัง แต่มีข่าวว่ามังกรเหลืองปรากฏ จึงเปลี่ยนเป็นวัด ราวเก้าสิบปีต่อมาก็เป็นวัดใหญ่ที่สุดของชิลลา ราชินีซอนด็อกให้อาบีจี ช่างจากแพ็กเจ สร้างเจดีย์ไม้สูงราวแปดสิบเมตร ทั้งเก้าชั้นแทนเพื่อนบ้านที่เป็นศัตรู ทุกอย่างถูกทัพมองโกลเผาใน ค.ศ. 1238 ลองหาหินก้อนใหญ่กลางแถวหินฐานเสาซึ่งเป็นศูนย์กลางเจดีย์ แล้วนึกภาพตึกสูงกว่ายี่สิบห้าชั้น
  id:
    name: Situs Kuil Hwangnyongsa
    description: Lapangan kosong ini menuntut imajinasi. Pada 553, Raja Jinheung sedang membangun istana ketika seekor naga kuning konon muncul, sehingga ia mengubahnya menjadi kuil. Dalam sekitar sembilan puluh tahun, kuil ini menjadi yang terbesar di Silla. Ratu Seondeok meminta Abiji, arsitek Baekje, mendirikan pagoda kayu setinggi kira-kira delapan puluh meter, sembilan tingkatnya melambangkan negeri tetangga yang memusuhi. Pasukan Mongol membakar semuanya pada 1238. Carilah batu besar penanda pusat pagoda di antara deretan umpak, lalu bayangkan gedung lebih dari dua puluh lima lantai.
