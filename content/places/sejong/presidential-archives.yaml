id: tour-2709995
region: sejong
lat: 36.501656
lng: 127.27325
address: 세종특별자치시 다솜로 250
importance: 2
category: culture
placeType: museum
era: modern
texts:
  ko:
    name: 대통령기록전시관
    description: 호숫가의 이 유리 정육면체는 나라의 도장인 국새를 넣어 두는 함을 본뜬 건물입니다. 역대 대통령이 남긴 기록을 그만큼 소중히 지킨다는 뜻으로, 2016년에 전시관을 열었습니다. 선거 벽보와 연설문, 결재 문서를 따라가면 전쟁과 권위주의 통치를 거쳐 민주주의에 이른 현대사가 보입니다. 의전 차량과 외국 정상에게서 받은 선물, 청와대 집무실을 재현한 공간도 있습니다. 대통령들의 초상 앞에서는 가까이 다가가 보시기 바랍니다. 얼굴이 연설에서 뽑은 글자들로 이루어져 있습니다.
  en:
    name: Presidential Archives Exhibition Hall
    description: "This glass cube beside the lake is modelled on the box that holds the state seal, a sign of how carefully the presidents' records are kept. Its galleries opened in 2016. Election posters, speeches and signed papers trace the country's path through war and authoritarian rule to democracy. You can also see an official limousine, gifts from foreign leaders and a replica of the Blue House office. Step close to the presidential portraits: each face is made of words taken from that leader's speeches."
  ja:
    name: 大統領記録展示館
    description: 湖畔に立つこのガラスの立方体は、国の印である国璽を納める箱をかたどっています。歴代大統領の記録をそれほど大切に守るという意味で、展示館は2016年に開館しました。選挙ポスターや演説文、決裁文書をたどると、戦争と権威主義の統治を経て民主主義に至る現代史が見えてきます。公用車や外国首脳からの贈り物、青瓦台の執務室を再現した部屋もあります。大統領の肖像には近づいてみてください。顔が演説から選んだ文字でできています。
  zh-Hans:
    name: 总统记录展览馆
    description: 湖边这座玻璃立方体仿照存放国玺的宝匣而建，寓意像守护国玺一样保存历任总统的记录。展览馆于2016年开放。顺着竞选海报、演讲稿和签批文件看下去，可以了解韩国经历战争和威权统治走向民主的过程。馆内还有总统礼宾车、外国元首赠送的礼物和复原的青瓦台办公室。请走近看看总统们的肖像，每张面孔都是用他们演讲中的文字组成的。
  es:
    name: Sala de Exposiciones del Archivo Presidencial
    description: 'Este cubo de cristal junto al lago imita el cofre que guarda el sello del Estado, señal del cuidado con que se custodian los documentos presidenciales. Sus salas abrieron en 2016. Carteles electorales, discursos y papeles firmados recorren el camino del país desde la guerra y el autoritarismo hasta la democracia. También hay una limusina oficial, regalos de dirigentes extranjeros y una réplica del despacho de la Casa Azul. Acérquese a los retratos de los presidentes: cada rostro está formado por palabras de sus discursos.'
  pt:
    name: Centro de Exposições do Arquivo Presidencial
    description: 'Este cubo de vidro à beira do lago imita a caixa que guarda o selo do Estado, sinal do cuidado com que se preservam os registros dos presidentes. As galerias abriram em 2016. Cartazes eleitorais, discursos e papéis assinados mostram o caminho do país, da guerra e do autoritarismo até a democracia. Há também uma limusine oficial, presentes de líderes estrangeiros e uma réplica do gabinete da Casa Azul. Chegue perto dos retratos presidenciais: cada rosto é formado por palavras tiradas de seus discursos.'
  vi:
    name: Nhà trưng bày Lưu trữ Tổng thống
    description: 'Khối lập phương bằng kính bên hồ này mô phỏng chiếc hộp đựng quốc ấn, ngụ ý tư liệu của các tổng thống được gìn giữ cẩn trọng như vậy. Khu trưng bày mở cửa năm 2016. Áp phích bầu cử, diễn văn và văn bản ký duyệt cho thấy con đường đất nước đi qua chiến tranh và chế độ chuyên quyền đến dân chủ. Nơi đây còn có xe nghi lễ, quà của lãnh đạo nước ngoài và phòng làm việc Nhà Xanh được dựng lại. Hãy đến gần các bức chân dung: mỗi gương mặt được ghép bằng chữ trong diễn văn của người ấy.'
  th:
    name: หอนิทรรศการจดหมายเหตุประธานาธิบดี
    description: อาคารกระจกทรงลูกบาศก์ริมทะเลสาบจำลองแบบหีบเก็บตราแผ่นดิน สื่อว่าบันทึกของประธานาธิบดีได้รับการรักษาอย่างดีเพียงใด ส่วนจัดแสดงเปิดใน ค.ศ. 2016 โปสเตอร์เลือกตั้ง สุนทรพจน์ และเอกสารลงนามเล่าเส้นทางของประเทศผ่านสงครามและการปกครองแบบอำนาจนิยมสู่ประชาธิปไตย ยังมีรถประจำตำแหน่ง ของขวัญจากผู้นำต่างชาติ และห้องทำงานจำลองของทำเนียบสีน้ำเงิน ลองเข้าไปดูภาพเหมือนใกล้ ๆ แต่ละใบหน้าประกอบขึ้นจากถ้อยคำในสุนทรพจน์ของผู้นำคนนั้น
  id:
    name: Balai Pameran Arsip Kepresidenan
    description: 'Kubus kaca di tepi danau ini meniru kotak penyimpan cap negara, tanda betapa cermatnya catatan para presiden dijaga. Galerinya dibuka pada 2016. Poster pemilu, naskah pidato, dan dokumen bertanda tangan menelusuri perjalanan negeri ini melewati perang dan pemerintahan otoriter menuju demokrasi. Ada pula limusin dinas, hadiah dari pemimpin asing, serta tiruan ruang kerja Gedung Biru. Dekatilah potret para presiden: setiap wajah tersusun dari kata-kata dalam pidatonya.'
