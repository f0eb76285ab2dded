id: tour-129784
region: gangwon
lat: 37.779139
lng: 128.879662
address: 강원특별자치도 강릉시 율곡로3139번길 24
importance: 3
category: history
placeType: historic-house
designation: treasure
era: joseon
texts:
  ko:
    name: 오죽헌
    description: 오만 원권과 오천 원권 지폐에 그려진 두 사람은 어머니와 아들이고, 모두 이 집에서 태어났습니다. 신사임당은 풀과 벌레를 섬세하게 그린 예술가였고, 1536년에 태어난 율곡 이이는 조선을 대표하는 유학자가 되었습니다. 정면 세 칸의 아담한 건물은 우리나라에 남은 살림집 가운데 손꼽히게 오래되었습니다. 오른쪽 방이 사임당이 용꿈을 꾸고 율곡을 낳았다는 몽룡실입니다. 집 둘레에서 이름의 유래가 된 검은 대나무도 찾아보시기 바랍니다.
  en:
    name: Ojukheon House
    description: The faces on the 50,000 and 5,000 won notes are mother and son, and both were born here. Sin Saimdang was an artist known for delicate paintings of plants and insects. Her son Yi I, born in 1536, became one of Joseon's leading Confucian thinkers. The modest three-bay building is among Korea's oldest surviving homes. The room on the right is where she gave birth, after dreaming, it is said, of a dragon. Around the house, look for the black bamboo that gives it its name.
  ja:
    name: 烏竹軒
    description: 五万ウォン札と五千ウォン札に描かれた二人は母と息子で、ともにこの家で生まれました。申師任堂は草花や虫を繊細に描いた芸術家で、1536年生まれの李珥は朝鮮を代表する儒学者になりました。正面三間の小さな建物は、韓国に残る住宅の中でも指折りの古さです。右側の部屋は、師任堂が龍の夢を見て李珥を産んだと伝わる夢龍室です。家のまわりで、名前の由来となった黒い竹も探してみてください。
  zh-Hans:
    name: 乌竹轩
    description: 五万韩元和五千韩元纸币上的两个人是一对母子，他们都出生在这里。申师任堂是以细腻的草虫画闻名的艺术家，她的儿子李珥生于1536年，后来成为朝鲜王朝首屈一指的儒学家。这座面阔三间的小屋是韩国现存最古老的住宅之一。右侧的房间叫梦龙室，相传师任堂梦见神龙后在此生下李珥。请在屋子周围找找黑色的竹子，宅名正是由此而来。
  es:
    name: Casa Ojukheon
    description: Los rostros de los billetes de cincuenta mil y cinco mil wones son madre e hijo, y ambos nacieron aquí. Sin Saimdang fue una artista célebre por sus delicadas pinturas de plantas e insectos. Su hijo Yi I, nacido en 1536, llegó a ser uno de los grandes pensadores confucianos de Joseon. El modesto edificio de tres vanos figura entre las viviendas más antiguas de Corea. En el cuarto derecho dio a luz tras soñar, según cuentan, con un dragón. Busque alrededor el bambú negro que da nombre a la casa.
  pt:
    name: Casa Ojukheon
    description: Os rostos das notas de cinquenta mil e cinco mil wons são mãe e filho, e ambos nasceram aqui. Sin Saimdang foi uma artista conhecida por pinturas delicadas de plantas e insetos. Seu filho Yi I, nascido em 1536, tornou-se um dos grandes pensadores confucionistas de Joseon. A modesta construção de três vãos está entre as moradias mais antigas da Coreia. No quarto à direita ela deu à luz depois de sonhar, segundo contam, com um dragão. Procure ao redor o bambu negro que dá nome à casa.
  vi:
    name: Nhà cổ Ojukheon
    description: Hai gương mặt trên tờ 50.000 và 5.000 won là hai mẹ con, và cả hai đều sinh ra tại đây. Sin Saimdang là nghệ sĩ nổi tiếng với tranh cỏ cây, côn trùng tinh tế. Con trai bà, Yi I, sinh năm 1536, trở thành nhà Nho hàng đầu thời Joseon. Ngôi nhà ba gian giản dị thuộc số nhà ở cổ nhất còn lại ở Hàn Quốc. Căn phòng bên phải là nơi bà sinh con, tương truyền sau khi mơ thấy rồng. Hãy tìm quanh nhà những khóm trúc đen đã làm nên tên gọi nơi này.
  th:
    name: บ้านโอจุกฮอน
    description: บุคคลบนธนบัตรห้าหมื่นวอนและห้าพันวอนเป็นแม่ลูกกัน และทั้งคู่เกิดที่บ้านหลังนี้ ชินซาอิมดังเป็นศิลปินผู้วาดพืชและแมลงได้อย่างละเอียดอ่อน ส่วนอีอี บุตรชายซึ่งเกิดเมื่อ ค.ศ. 1536 เป็นปราชญ์ขงจื๊อคนสำคัญของโชซอน เรือนเล็กขนาดสามช่วงเสานี้เป็นหนึ่งในบ้านเก่าแก่ที่สุดที่ยังเหลืออยู่ในเกาหลี ห้องทางขวาคือที่ซึ่งเล่ากันว่านางให้กำเนิดบุตรหลังฝันเห็นมังกร ลองมองหาไผ่ดำรอบบ้านซึ่งเป็นที่มาของชื่อเรือน
  id:
    name: Rumah Ojukheon
    description: Dua wajah pada uang kertas 50.000 dan 5.000 won adalah ibu dan anak, dan keduanya lahir di sini. Sin Saimdang adalah seniman yang dikenal lewat lukisan tanaman dan serangga yang halus. Putranya, Yi I, lahir pada 1536 dan menjadi pemikir Konfusianisme terkemuka Joseon. Bangunan sederhana tiga petak ini termasuk rumah tinggal tertua di Korea. Di kamar sebelah kanan ia melahirkan, konon setelah memimpikan naga. Carilah bambu hitam di sekeliling rumah, yang menjadi asal namanya.
