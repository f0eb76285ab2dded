id: tour-2524187
region: gwangju
lat: 35.140086
lng: 126.916991
address: 광주 남구 천변좌로446번길 7
importance: 3
category: history
placeType: village
petPolicy: partial
texts:
  ko:
    name: 양림역사문화마을
    description: '20세기 초 미국인 선교사들이 이 언덕에 학교와 병원을 세우면서 양림동은 광주가 서양 문물을 처음 만난 동네가 되었습니다. 그래서 한 골목 안에서도 건물의 표정이 달라집니다. 의사 윌슨이 살던 회색 벽돌의 우일선 선교사 사택과 오웬기념각을, 부유한 집안의 한옥인 이장우 가옥과 견주어 보시기 바랍니다. 언덕 아래 펭귄마을은 주민들이 고장 난 시계와 폐품으로 담벼락을 꾸민 곳으로, 뒤뚱뒤뚱 걷는 동네 어르신의 걸음걸이에서 정겨운 이름을 얻었습니다.'
  en:
    name: Yangnim History and Culture Village
    description: When American missionaries built schools and a hospital on this hill in the early twentieth century, Yangnim became Gwangju's first window on the West. The architecture still changes from one corner to the next. Compare the grey-brick home of Doctor Wilson and the Owen Memorial Hall with the Yi Jang-u House, a wealthy family's traditional residence. At the foot of the hill, neighbours have covered the walls of Penguin Village with broken clocks and other castoffs. Its affectionate name comes from an elderly resident's waddling walk.
  ja:
    name: 楊林歴史文化村
    description: '20世紀初め、アメリカ人宣教師がこの丘に学校と病院を建て、楊林洞は光州が初めて西洋文化に出会う町になりました。今も角を曲がるたびに建物の表情が変わります。医師ウィルソンが暮らした灰色のれんがの家やオーウェン記念閣を、裕福な一家の韓屋である李章雨家屋と見比べてみてください。丘のふもとのペンギン村では、住民が壊れた時計や廃品で塀を飾っています。親しみのあるその名は、近所のお年寄りの体を揺らす歩き方から付きました。'
  zh-Hans:
    name: 杨林历史文化村
    description: '20世纪初，美国传教士在这座山丘上创办学校和医院，杨林洞由此成为光州最早接触西方文化的窗口。直到今天，每转过一个街角，建筑的风貌都会不同。请把威尔逊医生住过的灰砖小楼和欧文纪念阁，与富裕人家的传统韩屋李章雨故居比较一番。山脚下的企鹅村里，居民用坏掉的时钟和各种旧物装点墙壁，这个亲切的名字来自村里一位老人摇摇摆摆的步态。'
  es:
    name: Barrio Histórico y Cultural de Yangnim
    description: Cuando unos misioneros estadounidenses levantaron escuelas y un hospital en esta colina a principios del siglo veinte, Yangnim se convirtió en la primera ventana de Gwangju a Occidente. La arquitectura aún cambia en cada esquina. Compare la casa de ladrillo gris del doctor Wilson y el Salón Memorial Owen con la Casa Yi Jang-u, residencia tradicional de una familia acomodada. Al pie de la colina, los vecinos han cubierto los muros de la Aldea Pingüino con relojes rotos y otros trastos. El cariñoso nombre viene del andar bamboleante de un anciano del barrio.
  pt:
    name: Bairro Histórico e Cultural de Yangnim
    description: Quando missionários americanos ergueram escolas e um hospital nesta colina, no início do século vinte, Yangnim virou a primeira janela de Gwangju para o Ocidente. A arquitetura ainda muda a cada esquina. Compare a casa de tijolos cinza do doutor Wilson e o Memorial Owen com a Casa Yi Jang-u, residência tradicional de uma família rica. No pé da colina, os vizinhos cobriram os muros da Vila Pinguim com relógios quebrados e outras sucatas. O nome carinhoso vem do andar gingado de um morador idoso.
  vi:
    name: Làng Lịch sử Văn hóa Yangnim
    description: Khi các nhà truyền giáo Mỹ dựng trường học và bệnh viện trên ngọn đồi này vào đầu thế kỷ hai mươi, Yangnim trở thành ô cửa đầu tiên của Gwangju nhìn ra phương Tây. Đến nay, kiến trúc vẫn đổi khác qua từng góc phố. Hãy so ngôi nhà gạch xám của bác sĩ Wilson và nhà tưởng niệm Owen với nhà Yi Jang-u, tư dinh truyền thống của một gia đình giàu có. Dưới chân đồi, người dân phủ kín tường Làng Chim Cánh Cụt bằng đồng hồ hỏng và đồ bỏ đi. Cái tên thân thương ấy đến từ dáng đi lắc lư của một cụ già trong xóm.
  th:
    name: หมู่บ้านประวัติศาสตร์และวัฒนธรรมยังนิม
    description: เมื่อมิชชันนารีอเมริกันสร้างโรงเรียนและโรงพยาบาลบนเนินนี้ในต้นศตวรรษที่ยี่สิบ ยังนิมก็กลายเป็นหน้าต่างบานแรกของควังจูสู่โลกตะวันตก ทุกวันนี้อาคารยังเปลี่ยนหน้าตาไปทุกหัวมุม ลองเทียบบ้านอิฐสีเทาของหมอวิลสันและหออนุสรณ์โอเวนกับบ้านอีจังอู เรือนดั้งเดิมของครอบครัวคหบดี ที่เชิงเนินมีหมู่บ้านเพนกวินซึ่งชาวบ้านแต่งกำแพงด้วยนาฬิกาเสียและของเหลือใช้ ชื่อน่าเอ็นดูนี้มาจากท่าเดินโยกตัวของผู้สูงวัยคนหนึ่งในชุมชน
  id:
    name: Kampung Sejarah dan Budaya Yangnim
    description: Ketika misionaris Amerika membangun sekolah dan rumah sakit di bukit ini pada awal abad kedua puluh, Yangnim menjadi jendela pertama Gwangju ke dunia Barat. Arsitekturnya masih berganti di setiap tikungan. Bandingkan rumah bata kelabu Dokter Wilson dan Gedung Peringatan Owen dengan Rumah Yi Jang-u, kediaman tradisional keluarga berada. Di kaki bukit, warga menghiasi dinding Kampung Penguin dengan jam rusak dan barang bekas lainnya. Nama akrab itu berasal dari cara berjalan seorang warga lanjut usia yang bergoyang-goyang.
