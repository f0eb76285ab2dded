id: tour-141375
region: ulsan
lat: 35.359132
lng: 129.36189
address: 울산광역시 울주군 서생면 대송리
importance: 2
startDate: '2026-12-31'
endDate: '2027-01-01'
texts:
  ko:
    name: 간절곶 해맞이
    description: 한국 사람들은 새해 첫 해를 보며 소원을 빕니다. 울산의 간절곶은 그 해가 육지의 바닷가에서 가장 먼저 떠오르는 곳으로 알려져, 전날 밤부터 사람들이 모여 행사를 즐기며 새벽을 기다립니다. 하얀 등대와 커다란 소망우체통 곁에서 수평선이 붉어지는 순간을 맞습니다. 바닷바람이 매서우니 단단히 입고 오시기 바랍니다.
  en:
    name: Ganjeolgot New Year Sunrise Festival
    description: Koreans make their wishes on the first sunrise of the year, and Ganjeolgot Cape in Ulsan is known for seeing it earliest on the mainland coast. Crowds gather the night before, passing the hours with shows. Watch the horizon redden beside the white lighthouse and the giant wish mailbox. The sea wind is biting, so dress very warmly.
  ja:
    name: 艮絶岬初日の出祭り
    description: 韓国の人々は初日の出に願いをかけます。蔚山の艮絶岬は、本土の海岸でその日が最も早く昇る場所として知られ、前夜から人々が集まり、催しを楽しみながら夜明けを待ちます。白い灯台と巨大な願いのポストのそばで、水平線が赤く染まる瞬間を迎えます。海風が冷たいので、しっかり着込んでお越しください。
  zh-Hans:
    name: 艮绝岬迎日出庆典
    description: 韩国人习惯对着新年第一轮朝阳许愿。蔚山的艮绝岬以本土海岸最早迎来这轮日出而闻名，人们前一晚就聚到这里，边看演出边等天亮。可以在白色灯塔和巨大的心愿邮筒旁，看海平线渐渐变红。海风刺骨，请务必穿暖。
  es:
    name: Festival del Primer Amanecer de Ganjeolgot
    description: Los coreanos piden deseos al primer sol del año, y el cabo Ganjeolgot, en Ulsan, tiene fama de verlo antes que el resto de la costa peninsular. La gente llega la noche anterior y espera entre espectáculos. Vea enrojecer el horizonte junto al faro blanco y el enorme buzón de los deseos. El viento marino corta, así que abríguese bien.
  pt:
    name: Festival do Primeiro Nascer do Sol de Ganjeolgot
    description: Os coreanos fazem pedidos ao primeiro sol do ano, e o cabo Ganjeolgot, em Ulsan, é famoso por vê-lo antes do resto da costa continental. O público chega na noite anterior e espera entre espetáculos. Veja o horizonte avermelhar junto ao farol branco e à enorme caixa de correio dos desejos. O vento do mar é cortante, então agasalhe-se bem.
  vi:
    name: Lễ hội đón bình minh năm mới Ganjeolgot
    description: Người Hàn gửi điều ước vào bình minh đầu năm, và mũi Ganjeolgot ở Ulsan nổi tiếng là nơi thấy nó sớm nhất trên bờ biển đất liền. Mọi người tụ về từ đêm trước, vừa xem biểu diễn vừa đợi sáng. Hãy ngắm chân trời ửng đỏ bên hải đăng trắng và hòm thư ước nguyện khổng lồ. Gió biển rất buốt, nên nhớ mặc thật ấm.
  th:
    name: เทศกาลรับตะวันปีใหม่คันจอลกด
    description: ชาวเกาหลีอธิษฐานต่อแสงแรกของปี และแหลมคันจอลกดในอุลซานขึ้นชื่อว่าเห็นแสงนั้นก่อนชายฝั่งอื่นบนแผ่นดินใหญ่ ผู้คนมารวมตัวตั้งแต่คืนก่อนและชมการแสดงระหว่างรอรุ่งสาง มองขอบฟ้าเปลี่ยนเป็นสีแดงได้ข้างประภาคารขาวและตู้ไปรษณีย์ขอพรขนาดยักษ์ ลมทะเลหนาวบาดผิว จึงควรแต่งกายให้อุ่น
  id:
    name: Festival Matahari Terbit Tahun Baru Ganjeolgot
    description: Orang Korea memanjatkan harapan saat matahari pertama tahun baru terbit, dan Tanjung Ganjeolgot di Ulsan dikenal paling awal melihatnya di pesisir daratan utama. Pengunjung berkumpul sejak malam sebelumnya sambil menonton pertunjukan. Saksikan cakrawala memerah di samping mercusuar putih dan kotak pos harapan raksasa. Angin lautnya menusuk, jadi kenakan pakaian tebal.
