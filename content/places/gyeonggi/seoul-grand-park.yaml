id: tour-126712
region: gyeonggi
lat: 37.436452
lng: 127.013898
address: 경기도 과천시 대공원광장로 102
importance: 2
category: nature
placeType: park
isTop100: true
texts:
  ko:
    name: 서울대공원
    description: 이름과 달리 이 공원은 서울 바로 남쪽, 과천의 청계산 자락에 있습니다. 창경궁을 궁궐로 되돌리면서 그곳에 살던 동물들을 옮겨 와 1984년 문을 열었습니다. 중심은 호랑이와 코끼리, 기린이 사는 서울동물원이고, 둘레에 식물원과 장미원, 숲길이 이어집니다. 봄에는 호숫가를 따라 벚꽃이 핍니다. 워낙 넓으니 입구에서 코끼리열차를 타고 들어가십시오. 동물원은 맨 위에서 시작해 내려오면서 보면 훨씬 수월합니다.
  en:
    name: Seoul Grand Park
    description: Despite its name, this park lies just south of Seoul, in Gwacheon, at the foot of Cheonggyesan. It opened in 1984 to rehouse the animals of Changgyeonggung, so that the palace could be restored. Its heart is Seoul Zoo, with tigers, elephants and giraffes, surrounded by a botanical garden, a rose garden and forest trails. Cherry blossoms ring the lake in spring. Distances are long, so take the Elephant Train from the entrance, then start at the top of the zoo and work downhill.
  ja:
    name: ソウル大公園
    description: 名前に反して、この公園はソウルのすぐ南、果川の清渓山の麓にあります。昌慶宮を宮殿として復元するため、そこにいた動物たちを移して1984年に開園しました。中心はトラやゾウ、キリンが暮らすソウル動物園で、周りに植物園やバラ園、森の散策路が続きます。春には湖を囲んで桜が咲きます。とても広いので、入口からはゾウ列車を利用してください。動物園は一番上から下りながら見ると、ずっと楽に回れます。
  zh-Hans:
    name: 首尔大公园
    description: 虽然名叫首尔大公园，它其实位于首尔南边的果川，坐落在清溪山脚下。为了让昌庆宫恢复宫殿原貌，宫中的动物被迁到这里，公园于1984年开放。核心是饲养着老虎、大象和长颈鹿的首尔动物园，周围还有植物园、玫瑰园和森林步道。春天，樱花环湖盛开。园区很大，建议从入口乘坐大象列车，再从动物园的最高处一路往下游览。
  es:
    name: Gran Parque de Seúl
    description: 'Pese a su nombre, este parque está justo al sur de Seúl, en Gwacheon, al pie del Cheonggyesan. Abrió en 1984 para acoger a los animales de Changgyeonggung y permitir así restaurar el palacio. Su corazón es el Zoo de Seúl, con tigres, elefantes y jirafas, acompañado de un jardín botánico, una rosaleda y senderos forestales. En primavera, los cerezos en flor rodean el lago. Las distancias son largas: tome el Tren Elefante en la entrada y recorra el zoo desde la parte alta, cuesta abajo.'
  pt:
    name: Grande Parque de Seul
    description: 'Apesar do nome, este parque fica logo ao sul de Seul, em Gwacheon, ao pé do Cheonggyesan. Abriu em 1984 para receber os animais de Changgyeonggung e permitir a restauração do palácio. Seu coração é o Zoológico de Seul, com tigres, elefantes e girafas, acompanhado de um jardim botânico, um roseiral e trilhas na mata. Na primavera, cerejeiras floridas rodeiam o lago. As distâncias são longas: pegue o Trem Elefante na entrada e percorra o zoológico a partir do alto, ladeira abaixo.'
  vi:
    name: Đại công viên Seoul
    description: Dù mang tên Seoul, công viên lại nằm ở Gwacheon, ngay phía nam thủ đô, dưới chân núi Cheonggyesan. Nơi đây mở cửa năm 1984 để đón muông thú từ Changgyeonggung, nhờ đó cung điện được phục hồi. Trung tâm là Vườn thú Seoul với hổ, voi và hươu cao cổ, xung quanh có vườn thực vật, vườn hồng và đường rừng. Mùa xuân, hoa anh đào nở quanh hồ. Khuôn viên rất rộng, nên hãy đi Tàu Voi từ lối vào, rồi tham quan vườn thú từ điểm cao nhất xuống dần.
  th:
    name: โซลแกรนด์พาร์ก
    description: แม้ชื่อจะมีคำว่าโซล แต่สวนนี้อยู่ที่ควาชอนทางใต้ของเมืองหลวง ตรงเชิงเขาชองกเยซาน เปิดใน ค.ศ. 1984 เพื่อรับสัตว์จากชางกยองกุง จะได้บูรณะพระราชวังคืนมา หัวใจคือสวนสัตว์โซลที่มีเสือ ช้าง และยีราฟ รายล้อมด้วยสวนพฤกษศาสตร์ สวนกุหลาบ และทางเดินป่า ฤดูใบไม้ผลิมีซากุระบานรอบทะเลสาบ พื้นที่กว้างมาก จึงควรนั่งรถรางช้างจากทางเข้า แล้วเริ่มชมสวนสัตว์จากจุดบนสุดไล่ลงมา
  id:
    name: Taman Raya Seoul
    description: Meski bernama Seoul, taman ini terletak di Gwacheon, tepat di selatan ibu kota, di kaki Cheonggyesan. Taman dibuka pada 1984 untuk menampung satwa dari Changgyeonggung agar istana itu dapat dipugar. Pusatnya adalah Kebun Binatang Seoul, dengan harimau, gajah, dan jerapah, dikelilingi kebun botani, taman mawar, dan jalur hutan. Sakura melingkari danau pada musim semi. Jaraknya jauh-jauh, jadi naiklah Kereta Gajah dari pintu masuk, lalu jelajahi kebun binatang dari titik teratas sambil menurun.
