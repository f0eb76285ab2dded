id: tour-125870
region: chungbuk
lat: 36.988299
lng: 127.898313
address: 충청북도 충주시 탄금대안길 105
importance: 2
category: history
placeType: historic-site
designation: scenic-site
petPolicy: allowed
texts:
  ko:
    name: 탄금대
    description: 남한강과 달천이 만나는 이 솔숲 언덕에는 음악과 전쟁의 기억이 함께 있습니다. 6세기에 가야 출신 악사 우륵이 여기서 가야금을 탔다고 하여 탄금대라는 이름이 붙었습니다. 1592년에는 신립 장군이 아래 들판에서 강을 등지고 일본군에 맞섰다가 크게 패하고 강물에 몸을 던졌습니다. 그 소식에 선조는 한양을 떠났습니다. 조각과 비석 사이로 난 길을 따라 열두대 절벽까지 가 보시기 바랍니다. 장군이 활시위를 식히려 열두 번 오르내렸다는 바위입니다.
  en:
    name: Tangeumdae
    description: This pine-covered bluff at the meeting of two rivers remembers both music and war. Its name, the zither-playing terrace, honours Ureuk, a sixth-century musician from Gaya said to have played the gayageum here. In 1592, General Sin Rip faced the Japanese army on the plain below with the river at his back. Defeated, he drowned himself, and the king fled Seoul at the news. Follow the path past the monuments to Yeoldudae, the cliff he supposedly descended twelve times to cool his bowstring.
  ja:
    name: 弾琴台
    description: 二つの川が出会うこの松の丘には、音楽と戦の記憶があります。六世紀に加耶出身の楽師、于勒がここで伽倻琴を弾いたと伝えられ、弾琴台の名がつきました。1592年には申砬将軍がふもとの野で川を背に日本軍と戦い、大敗して川に身を投げました。その知らせを受け、国王は都を離れました。石碑の間の道をたどり、ヨルトゥデと呼ばれる崖まで行ってみてください。将軍が弓の弦を冷やすため十二回上り下りしたと伝わる岩です。
  zh-Hans:
    name: 弹琴台
    description: 两江交汇处的这座松岗，留着音乐和战争的双重记忆。相传六世纪时，来自伽倻的乐师于勒曾在此弹奏伽倻琴，弹琴台因而得名。1592年，申砬将军在山下的原野背水迎战日军，大败后投江自尽，国王闻讯便逃离了都城。请沿着碑石之间的小路走到十二台峭壁。传说将军为了冷却弓弦，曾在这里上下十二次。
  es:
    name: Tangeumdae
    description: Este promontorio de pinos en la unión de dos ríos guarda memoria de la música y de la guerra. Su nombre, terraza donde se toca la cítara, honra a Ureuk, músico de Gaya del siglo sexto que, según cuentan, tañía aquí el gayageum. En 1592, el general Sin Rip se enfrentó al ejército japonés en la llanura, con el río a la espalda. Derrotado, se arrojó al agua, y el rey huyó de Seúl al saberlo. Siga entre los monumentos hasta Yeoldudae, el risco que habría bajado doce veces para enfriar la cuerda de su arco.
  pt:
    name: Tangeumdae
    description: Este morro de pinheiros no encontro de dois rios guarda lembranças de música e de guerra. O nome, terraço onde se toca cítara, homenageia Ureuk, músico de Gaya do século seis que teria tocado aqui o gayageum. Em 1592, o general Sin Rip enfrentou o exército japonês na planície abaixo, de costas para o rio. Derrotado, atirou-se na água, e o rei fugiu de Seul ao saber. Siga entre os monumentos até Yeoldudae, o penhasco que ele teria descido doze vezes para esfriar a corda do arco.
  vi:
    name: Đồi Tangeumdae
    description: Ngọn đồi thông nơi hai dòng sông gặp nhau lưu giữ ký ức về cả âm nhạc lẫn chiến tranh. Tên đồi nghĩa là đài gảy đàn, vì tương truyền nhạc sư Ureuk người Gaya từng chơi đàn gayageum ở đây vào thế kỷ thứ sáu. Năm 1592, tướng Sin Rip quay lưng vào sông nghênh chiến quân Nhật trên cánh đồng bên dưới. Thua trận, ông trẫm mình, còn nhà vua nghe tin liền bỏ kinh thành. Hãy đi qua các tấm bia đến Yeoldudae, vách đá mà người ta kể ông lên xuống mười hai lần để làm nguội dây cung.
  th:
    name: เนินทันกึมแด
    description: เนินป่าสนตรงจุดบรรจบของแม่น้ำสองสายนี้มีความทรงจำทั้งดนตรีและสงคราม ชื่อแปลว่าลานดีดพิณ เพราะเล่ากันว่าอูรึก นักดนตรีชาวคายาในศตวรรษที่หก เคยดีดคายากึมที่นี่ ใน ค.ศ. 1592 แม่ทัพชินริปตั้งทัพหันหลังให้แม่น้ำสู้กับญี่ปุ่นบนที่ราบเบื้องล่าง เมื่อพ่ายแพ้ก็กระโดดน้ำตาย และกษัตริย์เสด็จหนีจากเมืองหลวงเมื่อทราบข่าว เดินผ่านอนุสาวรีย์ไปยังผาย็อลดูแด ซึ่งว่ากันว่าเขาปีนขึ้นลงสิบสองครั้งเพื่อเอาสายธนูไปจุ่มน้ำให้เย็น
  id:
    name: Tangeumdae
    description: Bukit pinus di pertemuan dua sungai ini menyimpan kenangan musik dan perang. Namanya berarti teras pemetik kecapi, untuk mengenang Ureuk, pemusik Gaya abad keenam yang konon memainkan gayageum di sini. Pada 1592, Jenderal Sin Rip menghadapi tentara Jepang di dataran bawah dengan membelakangi sungai. Setelah kalah ia menenggelamkan diri, dan raja lari dari Seoul begitu mendengarnya. Ikuti jalan melewati tugu-tugu menuju Yeoldudae, tebing yang kabarnya ia turuni dua belas kali untuk mendinginkan tali busur.
