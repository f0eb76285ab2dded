id: tour-651687
region: daegu
lat: 35.8686
lng: 128.6016
address: 대구광역시 중구 국채보상로 670
importance: 2
category: history
placeType: park
petPolicy: allowed
texts:
  ko:
    name: 국채보상운동기념공원
    description: '1907년 대한제국은 일본에 한 해 예산과 맞먹는 1,300만 원의 빚을 지고 있었습니다. 대구의 서상돈과 김광제는 온 국민이 석 달 동안 담배를 끊어 그 빚을 갚자고 제안했습니다. 여성들은 반지와 비녀를 내놓았고 운동은 전국으로 번졌습니다. 일본의 탄압으로 뜻을 이루지는 못했지만, 그 기록은 2017년 유네스코 세계기록유산이 되었습니다. 공원 안 기념관에서 그 이야기를 만난 뒤, 새해를 알리는 달구벌대종도 찾아보십시오.'
  en:
    name: National Debt Redemption Movement Memorial Park
    description: In 1907, the Korean Empire owed Japan thirteen million won, roughly a year's national budget. Two Daegu citizens, Seo Sang-don and Kim Gwang-je, proposed that everyone give up tobacco for three months and repay it. Women donated rings and hairpins, and the campaign spread nationwide. Japanese pressure ended it short of the goal, but its records joined UNESCO's Memory of the World Register in 2017. Visit the memorial hall among the trees, then find the great Dalgubeol Bell, which rings in the city's New Year.
  ja:
    name: 国債報償運動記念公園
    description: '1907年、大韓帝国は日本に対し、国家予算のほぼ1年分にあたる1300万ウォンの債務を負っていました。大邱の徐相敦と金光済は、全国民が3か月たばこをやめて返済しようと呼びかけます。女性たちは指輪やかんざしを差し出し、運動は全国に広がりました。日本側の弾圧で目標には届きませんでしたが、その記録は2017年にユネスコの「世界の記憶」に登録されました。園内の記念館を見た後は、新年を告げる達句伐大鐘も探してみてください。'
  zh-Hans:
    name: 国债报偿运动纪念公园
    description: '1907年，大韩帝国欠日本1300万元，几乎相当于一年的国家预算。大邱的徐相敦和金光济倡议全体国民戒烟三个月，替国家还债。妇女们捐出戒指和发簪，运动迅速传遍全国。由于日方压制，目标未能实现，但相关档案在2017年被列入联合国教科文组织《世界记忆名录》。参观完绿树间的纪念馆，还可以去看看每年为这座城市敲响新年钟声的达句伐大钟。'
  es:
    name: Parque del Movimiento de Redención de la Deuda Nacional
    description: En 1907, el Imperio coreano debía a Japón trece millones de wones, casi el presupuesto de un año. Dos vecinos de Daegu, Seo Sang-don y Kim Gwang-je, propusieron que todos dejaran el tabaco tres meses para saldar la deuda. Las mujeres donaron anillos y horquillas, y la campaña se extendió por el país. La presión japonesa la frustró, pero sus documentos entraron en 2017 en la Memoria del Mundo de la Unesco. Visite la sala conmemorativa y busque la gran campana Dalgubeol, que anuncia el Año Nuevo.
  pt:
    name: Parque do Movimento de Resgate da Dívida Nacional
    description: Em 1907, o Império Coreano devia ao Japão treze milhões de wons, quase o orçamento de um ano. Dois moradores de Daegu, Seo Sang-don e Kim Gwang-je, propuseram que todos largassem o tabaco por três meses para quitar a dívida. Mulheres doaram anéis e grampos de cabelo, e a campanha se espalhou pelo país. A pressão japonesa a frustrou, mas seus documentos entraram em 2017 na Memória do Mundo da Unesco. Visite o memorial e procure o grande sino Dalgubeol, que anuncia o Ano-Novo.
  vi:
    name: Công viên Kỷ niệm Phong trào Trả nợ Quốc gia
    description: Năm 1907, Đế quốc Đại Hàn nợ Nhật Bản mười ba triệu won, xấp xỉ ngân sách một năm. Hai người ở Daegu là Seo Sang-don và Kim Gwang-je kêu gọi toàn dân bỏ thuốc lá ba tháng để trả nợ. Phụ nữ góp nhẫn và trâm cài, phong trào lan khắp cả nước. Sức ép của Nhật khiến mục tiêu không thành, nhưng tư liệu về phong trào được UNESCO ghi danh Ký ức Thế giới năm 2017. Hãy thăm nhà lưu niệm giữa hàng cây rồi tìm quả chuông lớn Dalgubeol, vẫn ngân vang đón năm mới.
  th:
    name: สวนอนุสรณ์ขบวนการไถ่หนี้แห่งชาติ
    description: ใน ค.ศ. 1907 จักรวรรดิเกาหลีเป็นหนี้ญี่ปุ่นสิบสามล้านวอน ใกล้เคียงงบประมาณทั้งปี ซอซังดนและคิมควังเจแห่งแทกูชวนคนทั้งชาติงดยาสูบสามเดือนเพื่อนำเงินไปใช้หนี้ ผู้หญิงสละแหวนและปิ่นปักผม การรณรงค์จึงแพร่ไปทั่วประเทศ แม้ถูกญี่ปุ่นกดดันจนไม่ถึงเป้าหมาย แต่เอกสารของขบวนการได้เป็นมรดกความทรงจำแห่งโลกของยูเนสโกใน ค.ศ. 2017 ชมหออนุสรณ์กลางแมกไม้แล้ว ลองแวะดูระฆังใหญ่ทัลกูบอลที่ใช้ตีต้อนรับปีใหม่
  id:
    name: Taman Peringatan Gerakan Pelunasan Utang Negara
    description: Pada 1907, Kekaisaran Korea berutang tiga belas juta won kepada Jepang, kira-kira setara anggaran setahun. Dua warga Daegu, Seo Sang-don dan Kim Gwang-je, mengajak seluruh rakyat berhenti merokok tiga bulan untuk melunasinya. Kaum perempuan menyumbangkan cincin dan tusuk konde, dan gerakan ini meluas ke seluruh negeri. Tekanan Jepang menggagalkannya, tetapi arsipnya masuk daftar Ingatan Dunia UNESCO pada 2017. Kunjungi balai peringatannya, lalu carilah Lonceng Besar Dalgubeol yang dibunyikan setiap Tahun Baru.
