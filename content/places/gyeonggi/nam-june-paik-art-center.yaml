id: tour-631003
region: gyeonggi
lat: 37.269144
lng: 127.110328
address: 경기도 용인시 기흥구 백남준로 10
importance: 2
category: culture
placeType: gallery
closedWeekdays: [monday]
texts:
  ko:
    name: 백남준아트센터
    description: 백남준은 텔레비전을 보는 물건이 아니라 그리고 조각하는 재료로 삼았습니다. 1932년 서울에서 태어나 음악을 공부한 그는 독일과 뉴욕에서 활동하며 비디오 아트를 개척했습니다. 생전에 이 미술관의 건립을 함께 논의하며 백남준이 오래 사는 집이라고 불렀고, 미술관은 그가 세상을 떠나고 두 해 뒤인 2008년에 문을 열었습니다. 소장품 가운데에는 브라운관으로 달이 차고 기우는 모습을 보여 주는 달은 가장 오래된 텔레비전이 있습니다. 그의 바람대로 젊은 작가들의 실험도 나란히 소개됩니다.
  en:
    name: Nam June Paik Art Center
    description: Nam June Paik treated the television as something to paint and sculpt with. Born in Seoul in 1932 and trained in music, he pioneered video art in Germany and New York. He helped plan this museum and called it the house where he would live for a long time. It opened in 2008, two years after his death. The collection includes Moon Is the Oldest TV, in which altered screens show the lunar phases. As he wished, experiments by younger artists appear alongside his own.
  ja:
    name: ナムジュン・パイク・アートセンター
    description: ナムジュン・パイクは、テレビを絵や彫刻の材料として扱いました。1932年にソウルで生まれて音楽を学び、ドイツとニューヨークでビデオアートを切り開いた作家です。生前この美術館の計画に加わり、自分が長く住む家と呼びました。開館は没後二年の2008年です。所蔵品には、ブラウン管で月の満ち欠けを見せる「月は最古のテレビ」があります。本人の願いどおり、若い作家の実験的な作品もあわせて紹介されています。
  zh-Hans:
    name: 白南准艺术中心
    description: 白南准把电视机当作绘画和雕塑的材料。他1932年生于首尔，学的是音乐，后来在德国和纽约开创了录像艺术。他生前参与筹划这座美术馆，称之为白南准长久居住的家。美术馆于他去世两年后的2008年开馆。藏品中的《月亮是最古老的电视》用改装过的荧屏呈现月亮的圆缺。依照他的心愿，这里也同时展出年轻艺术家的实验作品。
  es:
    name: Centro de Arte Nam June Paik
    description: Nam June Paik usó el televisor como material para pintar y esculpir. Nacido en Seúl en 1932 y formado en música, fue pionero del videoarte en Alemania y Nueva York. Participó en el proyecto de este museo y lo llamó la casa donde viviría mucho tiempo. Abrió en 2008, dos años después de su muerte. La colección incluye La luna es el televisor más antiguo, cuyas pantallas alteradas muestran las fases lunares. Como él quería, los experimentos de artistas jóvenes acompañan a los suyos.
  pt:
    name: Centro de Arte Nam June Paik
    description: Nam June Paik usou o televisor como material para pintar e esculpir. Nascido em Seul em 1932 e formado em música, foi pioneiro da videoarte na Alemanha e em Nova York. Ajudou a planejar este museu e o chamou de casa onde viveria por muito tempo. A inauguração veio em 2008, dois anos após sua morte. O acervo inclui A Lua É a TV Mais Antiga, em que telas alteradas mostram as fases lunares. Como ele queria, experimentos de jovens artistas aparecem ao lado dos seus.
  vi:
    name: Trung tâm nghệ thuật Nam June Paik
    description: Nam June Paik coi chiếc ti vi là chất liệu để vẽ và tạc tượng. Sinh tại Seoul năm 1932 và theo học âm nhạc, ông khai phá nghệ thuật video ở Đức và New York. Ông góp phần lên kế hoạch cho bảo tàng này và gọi đó là ngôi nhà nơi mình sẽ sống thật lâu. Bảo tàng mở cửa năm 2008, hai năm sau khi ông mất. Bộ sưu tập có tác phẩm Mặt trăng là chiếc ti vi cổ nhất, dùng màn hình cải biến để tả trăng tròn khuyết. Đúng như ông mong, thử nghiệm của các nghệ sĩ trẻ cũng được trưng bày bên cạnh.
  th:
    name: ศูนย์ศิลปะแพ็กนัมจุน
    description: แพ็กนัมจุนใช้โทรทัศน์เป็นวัสดุสำหรับวาดและปั้น เขาเกิดที่โซลใน ค.ศ. 1932 เรียนดนตรี แล้วบุกเบิกวิดีโออาร์ตในเยอรมนีและนิวยอร์ก เขาร่วมวางแผนพิพิธภัณฑ์นี้และเรียกว่าบ้านที่ตนจะอยู่ไปอีกนาน ที่นี่เปิดใน ค.ศ. 2008 สองปีหลังเขาเสียชีวิต ผลงานสะสมมีชิ้นชื่อดวงจันทร์คือโทรทัศน์ที่เก่าแก่ที่สุด ซึ่งดัดแปลงจอภาพให้แสดงข้างขึ้นข้างแรม งานทดลองของศิลปินรุ่นใหม่ก็จัดแสดงเคียงกันตามที่เขาปรารถนา
  id:
    name: Pusat Seni Nam June Paik
    description: Nam June Paik memperlakukan televisi sebagai bahan untuk melukis dan memahat. Lahir di Seoul pada 1932 dan belajar musik, ia merintis seni video di Jerman dan New York. Ia ikut merencanakan museum ini dan menyebutnya rumah tempat ia akan tinggal lama. Museum dibuka pada 2008, dua tahun setelah ia wafat. Koleksinya mencakup Bulan Adalah Televisi Tertua, dengan layar yang diubah untuk menampilkan fase bulan. Sesuai harapannya, eksperimen seniman muda tampil berdampingan dengan karyanya.
