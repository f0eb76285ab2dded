id: tour-126438
region: jeju
lat: 33.244717
lng: 126.559551
address: 제주특별자치도 서귀포시 서홍동 666-1
importance: 3
category: nature
placeType: waterfall
texts:
  ko:
    name: 천지연폭포
    description: 서귀포항에서 평탄한 길을 조금만 걸으면 상록수가 우거진 협곡 끝에서 약 22미터의 물줄기를 만납니다. 이름은 하늘과 땅이 만나는 연못이라는 뜻입니다. 절벽 위쪽은 약 40만 년 전의 단단한 용암이고 아래쪽은 무른 바다 퇴적층이어서, 물이 밑을 깎을수록 폭포는 조금씩 상류로 물러납니다. 깊은 못은 열대성 무태장어의 서식지로 보호받지만, 야행성이어서 모습을 보기는 어렵습니다. 해가 지면 산책로와 폭포에 조명이 켜집니다.
  en:
    name: Cheonjiyeon Falls
    description: A short, level walk from Seogwipo harbour leads up an evergreen gorge to this waterfall, about twenty-two metres high. Its name means the pond where sky and earth meet. Hard lava some 400,000 years old caps softer marine sediments here, so as the water undercuts the cliff, the falls slowly retreat upstream. The deep pool is a protected habitat of the tropical giant mottled eel, which moves at night and is seldom seen. After sunset, lights come on along the path and the cascade.
  ja:
    name: 天地淵瀑布
    description: 西帰浦港から平らな道を少し歩くと、常緑樹の茂る渓谷の奥に高さ約22メートルの滝が現れます。名前は天と地が出会う池という意味です。崖の上部は約40万年前の硬い溶岩、下部は軟らかい海の堆積層で、水が下を削るにつれて滝は少しずつ上流へ後退しています。深い滝つぼは熱帯性のオオウナギの生息地として保護されていますが、夜行性のため姿はめったに見られません。日が沈むと、遊歩道と滝に明かりがともります。
  zh-Hans:
    name: 天地渊瀑布
    description: 从西归浦港沿平坦的小路走不多远，就能在常绿树掩映的峡谷尽头见到这道高约二十二米的瀑布。它的名字意为天与地相会的水潭。崖壁上部是约四十万年前的坚硬熔岩，下部是较松软的海洋沉积层，流水不断掏蚀底部，瀑布便一点点向上游后退。深潭是热带鱼类花鳗鲡的栖息地，受到保护，不过它们夜间活动，难得一见。日落之后，步道和瀑布都会亮起灯光。
  es:
    name: Cascada Cheonjiyeon
    description: Un paseo corto y llano desde el puerto de Seogwipo remonta una garganta siempre verde hasta esta cascada de unos veintidós metros. Su nombre significa el estanque donde se unen cielo y tierra. Una lava dura de unos 400 000 años cubre aquí sedimentos marinos más blandos, de modo que el agua socava la pared y el salto retrocede despacio. La honda poza es hábitat protegido de la anguila moteada gigante, especie tropical nocturna que rara vez se ve. Al anochecer se iluminan el camino y la cascada.
  pt:
    name: Cachoeira Cheonjiyeon
    description: Uma caminhada curta e plana desde o porto de Seogwipo sobe um desfiladeiro sempre verde até esta queda de uns vinte e dois metros. O nome significa o lago onde céu e terra se encontram. Aqui, uma lava dura de cerca de 400 mil anos cobre sedimentos marinhos mais moles; a água escava a base e a cachoeira recua devagar. O poço fundo é hábitat protegido da enguia-marmoreada, espécie tropical noturna que raramente aparece. Ao anoitecer, o caminho e a queda são iluminados.
  vi:
    name: Thác Cheonjiyeon
    description: Từ cảng Seogwipo, một đoạn đường ngắn và bằng phẳng dẫn qua hẻm núi xanh quanh năm tới ngọn thác cao khoảng hai mươi hai mét. Tên thác nghĩa là hồ nước nơi trời đất gặp nhau. Lớp dung nham cứng chừng 400.000 năm tuổi nằm trên trầm tích biển mềm hơn, nên nước càng khoét chân vách, thác càng lùi dần về thượng nguồn. Vực sâu là nơi sống được bảo vệ của cá chình hoa nhiệt đới, loài hoạt động ban đêm nên ít khi thấy. Sau hoàng hôn, lối đi và dòng thác đều lên đèn.
  th:
    name: น้ำตกชอนจียอน
    description: จากท่าเรือซอกวีโพ เดินทางราบไม่ไกลเข้าไปในโกรกธารที่เขียวตลอดปีก็จะถึงน้ำตกสูงราวยี่สิบสองเมตร ชื่อมีความหมายว่าสระที่ฟ้ากับดินมาบรรจบกัน หน้าผาส่วนบนเป็นลาวาแข็งอายุราวสี่แสนปี ส่วนล่างเป็นตะกอนทะเลที่อ่อนกว่า เมื่อน้ำเซาะฐานผา น้ำตกจึงค่อย ๆ ถอยไปทางต้นน้ำ แอ่งลึกเป็นถิ่นอาศัยที่ได้รับการคุ้มครองของปลาตูหนาลายเขตร้อน ซึ่งหากินกลางคืนและพบเห็นได้ยาก หลังพระอาทิตย์ตกจะมีไฟส่องทางเดินและสายน้ำ
  id:
    name: Air Terjun Cheonjiyeon
    description: Jalan pendek dan datar dari pelabuhan Seogwipo menyusuri ngarai yang selalu hijau menuju air terjun setinggi kira-kira dua puluh dua meter ini. Namanya berarti kolam tempat langit dan bumi bertemu. Lava keras berusia sekitar 400.000 tahun menutupi endapan laut yang lebih lunak, sehingga air menggerus kaki tebing dan air terjun perlahan mundur ke hulu. Kolamnya yang dalam adalah habitat lindung sidat kembang tropis, yang aktif pada malam hari dan jarang terlihat. Selepas senja, lampu menerangi jalur dan air terjunnya.
