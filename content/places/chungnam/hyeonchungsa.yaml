id: tour-125945
region: chungnam
lat: 36.806547
lng: 127.031199
address: 충청남도 아산시 염치읍 현충사길 126
importance: 3
category: history
placeType: shrine
designation: historic-site
era: joseon
isTop100: true
texts:
  ko:
    name: 현충사
    description: 임진왜란 때 바다에서 나라를 지킨 이순신 장군이 무과에 급제하기 전 살던 곳입니다. 1706년에 처음 세운 사당은 한때 헐렸다가, 일제강점기인 1932년 전국에서 모인 성금으로 다시 섰습니다. 지금의 넓은 경내는 1966년부터 1974년 사이에 조성되었습니다. 영정을 모신 사당에 오른 뒤에는 옛집과, 은행나무 두 그루가 지키는 활터에 들러 보시기 바랍니다. 기념관에서는 장군이 전쟁 중에 쓴 난중일기와 사람 키보다 긴 칼에 관한 전시를 볼 수 있습니다.
  en:
    name: Hyeonchungsa Shrine
    description: Admiral Yi Sun-sin, who held the seas against the Japanese invasions of the 1590s, lived here before passing the military examination. A shrine was first raised in 1706. Later demolished, it was rebuilt in 1932, under colonial rule, with donations from across Korea; the broad grounds followed between 1966 and 1974. After climbing to his portrait, visit the family house and the archery ground beside two old ginkgo trees. The museum tells of his war diary and his swords, which are longer than a man is tall.
  ja:
    name: 顕忠祠
    description: 文禄・慶長の役で海を守った李舜臣将軍が、武科に合格する前に暮らした場所です。1706年に建てられた祠堂は一度取り壊されましたが、植民地時代の1932年、全国からの寄付で再建されました。現在の広い境内は1966年から1974年にかけて整えられたものです。肖像をまつる祠堂に上ったあとは、旧宅と、二本の古いイチョウが立つ弓の稽古場に寄ってみてください。記念館では、陣中で書かれた乱中日記や、背丈より長い刀について紹介しています。
  zh-Hans:
    name: 显忠祠
    description: 在壬辰战争中守住海疆的李舜臣将军，考中武科之前就住在这里。祠堂始建于1706年，一度被拆，1932年在日本殖民统治下靠全国捐款得以重建。如今宽阔的园区是1966年至1974年间修整而成的。瞻仰过祠堂里的画像，请再去看看他的故居，以及两棵老银杏树旁的射箭场。纪念馆介绍他在战时写下的《乱中日记》和比人还高的长刀。
  es:
    name: Santuario Hyeonchungsa
    description: El almirante Yi Sun-sin, que defendió los mares frente a las invasiones japonesas de la década de 1590, vivió aquí antes de aprobar el examen militar. El primer santuario, de 1706, fue demolido y se reconstruyó en 1932, bajo el dominio colonial, con donativos de toda Corea; el amplio recinto se trazó entre 1966 y 1974. Tras subir hasta su retrato, visite la casa familiar y el campo de tiro con arco, junto a dos viejos ginkgos. El museo presenta su diario de guerra y sus espadas, más altas que un hombre.
  pt:
    name: Santuário Hyeonchungsa
    description: O almirante Yi Sun-sin, que defendeu os mares contra as invasões japonesas da década de 1590, viveu aqui antes de passar no exame militar. O primeiro santuário, de 1706, foi demolido e reconstruído em 1932, sob o domínio colonial, com doações de toda a Coreia; o amplo parque veio entre 1966 e 1974. Depois de subir até seu retrato, visite a casa da família e o campo de arco e flecha, junto a dois velhos ginkgos. O museu apresenta seu diário de guerra e suas espadas, mais altas que um homem.
  vi:
    name: Đền Hyeonchungsa
    description: Đô đốc Yi Sun-sin, người giữ vững vùng biển trước các cuộc xâm lược của Nhật Bản thập niên 1590, từng sống ở đây trước khi đỗ khoa thi võ. Ngôi đền dựng năm 1706 về sau bị dỡ bỏ, rồi được xây lại năm 1932, giữa thời thuộc địa, bằng tiền quyên góp cả nước. Khuôn viên rộng hiện nay hình thành từ 1966 đến 1974. Viếng chân dung ông xong, hãy thăm ngôi nhà cũ và bãi tập bắn cung bên hai cây ngân hạnh cổ. Bảo tàng giới thiệu nhật ký chiến trận và những thanh gươm dài quá đầu người.
  th:
    name: ศาลฮย็อนชุงซา
    description: แม่ทัพเรืออีซุนชิน ผู้ปกป้องน่านน้ำจากการรุกรานของญี่ปุ่นในทศวรรษ 1590 เคยอาศัยที่นี่ก่อนสอบเป็นขุนนางฝ่ายบู๊ ศาลสร้างครั้งแรกใน ค.ศ. 1706 ต่อมาถูกรื้อ และสร้างใหม่ใน ค.ศ. 1932 ช่วงอาณานิคมด้วยเงินบริจาคจากทั่วประเทศ ส่วนบริเวณอันกว้างขวางจัดสร้างระหว่าง ค.ศ. 1966 ถึง 1974 หลังขึ้นไปเคารพภาพเหมือนของท่าน ลองแวะบ้านเดิมและลานยิงธนูข้างแปะก๊วยโบราณสองต้น พิพิธภัณฑ์เล่าเรื่องบันทึกยามศึกและดาบที่ยาวเกินความสูงของคน
  id:
    name: Kuil Peringatan Hyeonchungsa
    description: Laksamana Yi Sun-sin, yang mempertahankan lautan dari invasi Jepang pada 1590-an, tinggal di sini sebelum lulus ujian militer. Kuil pertama didirikan pada 1706, kemudian dibongkar, lalu dibangun lagi pada 1932, semasa penjajahan, dengan sumbangan dari seluruh Korea. Kompleksnya yang luas ditata antara 1966 dan 1974. Setelah naik melihat potretnya, kunjungi rumah keluarga dan lapangan panahan di samping dua ginkgo tua. Museumnya mengisahkan buku harian perangnya serta pedangnya yang melebihi tinggi orang dewasa.
