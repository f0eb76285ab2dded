id: tour-125968
region: chungnam
lat: 36.686586
lng: 126.651394
address: 충청남도 예산군 덕산면 덕산온천로 183-5
importance: 2
category: history
placeType: shrine
designation: historic-site
era: colonial-period
texts:
  ko:
    name: 충의사
    description: '1932년 4월 29일 윤봉길은 상하이 훙커우공원에서 열린 일본의 기념식 단상에 폭탄을 던졌고, 그해 12월 처형되었습니다. 이 의거는 중국이 대한민국 임시정부를 돕는 계기가 되었습니다. 고향인 이곳에서는 그보다 앞선 삶을 만날 수 있습니다. 그는 야학을 열어 농민에게 글을 가르치던 청년이었습니다. 1968년에 세운 사당을 둘러본 뒤 태어난 집 광현당과 자란 집 저한당에 들러 보시기 바랍니다. 기념관은 거사 날 아침 김구와 시계를 바꾼 이야기를 전합니다.'
  en:
    name: Chunguisa Shrine
    description: On 29 April 1932, Yun Bong-gil threw a bomb at Japanese commanders and officials during a ceremony in Shanghai. He was executed that December, but his act won Chinese support for Korea's government in exile. Here in his home village you meet an earlier Yun, the young man who taught farmers to read at night school. From the shrine, built in 1968, walk to the thatched houses where he was born and raised. The museum recounts how he swapped watches with the leader Kim Gu on that last morning.
  ja:
    name: 忠義祠
    description: '1932年4月29日、尹奉吉は上海で開かれた日本の式典で軍や官の要人に爆弾を投げ、同年12月に処刑されました。この事件は、中国が大韓民国臨時政府を支援するきっかけとなりました。故郷のこの地では、それ以前の姿に出会えます。彼は夜学を開いて農民に文字を教える青年でした。1968年に建てられた祠堂を見たら、生まれた家と育った家にも足を運んでください。記念館は、決行の朝に指導者の金九と時計を交換した逸話を伝えています。'
  zh-Hans:
    name: 忠义祠
    description: '1932年4月29日，尹奉吉在上海虹口公园向出席庆典的日本军政要员投掷炸弹，同年12月被处死。此举促使中国支持大韩民国临时政府。在他的故乡，可以认识更早的尹奉吉，一个开办夜校、教农民识字的青年。看过1968年修建的祠堂，请再去他出生的光显堂和长大的草屋。纪念馆还讲述了行动当天早晨，他与领导人金九交换怀表的故事。'
  es:
    name: Santuario Chunguisa
    description: El 29 de abril de 1932, Yun Bong-gil lanzó una bomba contra mandos y funcionarios japoneses durante una ceremonia en Shanghái. Fue ejecutado en diciembre, pero su acción atrajo el apoyo chino al gobierno coreano en el exilio. En su aldea natal conocerá al Yun anterior, el joven que enseñaba a leer a los campesinos por las noches. Desde el santuario, de 1968, camine hasta las casas de paja donde nació y creció. El museo cuenta cómo intercambió su reloj con el dirigente Kim Gu aquella mañana.
  pt:
    name: Santuário Chunguisa
    description: Em 29 de abril de 1932, Yun Bong-gil atirou uma bomba contra comandantes e autoridades japonesas durante uma cerimônia em Xangai. Foi executado em dezembro, mas seu ato atraiu o apoio chinês ao governo coreano no exílio. Em sua aldeia natal, você conhece o Yun de antes, o jovem que ensinava camponeses a ler à noite. Do santuário, de 1968, caminhe até as casas de palha onde ele nasceu e cresceu. O museu conta como ele trocou de relógio com o líder Kim Gu naquela manhã.
  vi:
    name: Đền Chunguisa
    description: Ngày 29 tháng 4 năm 1932, Yun Bong-gil ném bom vào các tướng lĩnh và quan chức Nhật trong một buổi lễ ở Thượng Hải. Ông bị hành quyết tháng 12 năm ấy, nhưng hành động này khiến Trung Quốc ủng hộ chính phủ Hàn Quốc lưu vong. Ở quê ông, bạn gặp một Yun thời trẻ, người mở lớp đêm dạy chữ cho nông dân. Từ ngôi đền xây năm 1968, hãy đến những nếp nhà tranh nơi ông sinh ra và lớn lên. Bảo tàng kể chuyện ông đổi đồng hồ với nhà lãnh đạo Kim Gu vào sáng hôm hành động.
  th:
    name: ศาลชุงอึยซา
    description: วันที่ 29 เมษายน ค.ศ. 1932 ยุนบงกิลขว้างระเบิดใส่นายทหารและเจ้าหน้าที่ญี่ปุ่นในพิธีที่เซี่ยงไฮ้ เขาถูกประหารในเดือนธันวาคมปีนั้น แต่เหตุการณ์นี้ทำให้จีนหันมาสนับสนุนรัฐบาลพลัดถิ่นของเกาหลี ที่บ้านเกิดแห่งนี้คุณจะได้รู้จักเขาในวัยก่อนหน้านั้น คือชายหนุ่มที่เปิดโรงเรียนภาคค่ำสอนชาวนาอ่านหนังสือ จากศาลที่สร้างใน ค.ศ. 1968 เดินต่อไปยังบ้านมุงฟางที่เขาเกิดและเติบโต พิพิธภัณฑ์เล่าเรื่องที่เขาแลกนาฬิกากับผู้นำคิมกูในเช้าวันลงมือ
  id:
    name: Kuil Peringatan Chunguisa
    description: Pada 29 April 1932, Yun Bong-gil melempar bom ke arah para panglima dan pejabat Jepang dalam sebuah upacara di Shanghai. Ia dieksekusi pada Desember tahun itu, tetapi aksinya mendatangkan dukungan Tiongkok bagi pemerintah Korea di pengasingan. Di kampung halamannya, Anda mengenal Yun yang lebih muda, pengajar baca tulis bagi petani di sekolah malam. Dari kuil yang dibangun pada 1968, berjalanlah ke rumah-rumah jerami tempat ia lahir dan dibesarkan. Museum mengisahkan bagaimana ia bertukar jam dengan sang pemimpin, Kim Gu, pagi itu.
