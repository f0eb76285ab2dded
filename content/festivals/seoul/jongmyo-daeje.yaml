id: tour-141759
region: seoul
lat: 37.574235
lng: 126.994431
address: 서울특별시 종로구 종로 157
importance: 3
startDate: '2026-05-03'
endDate: '2026-05-03'
texts:
  ko:
    name: 종묘대제
    description: 조선 왕조는 사라졌지만 그 왕과 왕비에게 올리는 제사는 지금도 종묘에서 이어집니다. 예복을 갖춘 제관들이 긴 정전에서 술과 음식을 올리는 동안, 편종과 편경이 울리고 붉은 옷의 무용수들이 줄지어 천천히 움직입니다. 1969년에 되살린 이 의례는 2001년 음악과 함께 유네스코의 인정을 받았습니다. 실제 제사이니 조용히 관람하시기 바랍니다.
  en:
    name: Jongmyo Daeje Royal Ancestral Rite
    description: The Joseon dynasty is gone, yet its kings and queens still receive offerings at Jongmyo Shrine. As robed officiants present wine and food in the long main hall, bells and stone chimes sound and rows of red-clad dancers move slowly. Revived in 1969, the rite and its music won UNESCO recognition in 2001. This is real worship, so watch quietly.
  ja:
    name: 宗廟大祭
    description: 朝鮮王朝は終わりましたが、王と王妃への祭祀は今も宗廟で続いています。礼服の祭官が長い正殿で酒と料理を供える間、鐘と石の楽器が響き、赤い衣の舞人が列をなしてゆっくり動きます。1969年に復活し、2001年に音楽とともにユネスコに認められました。実際の祭祀ですので、静かにご覧ください。
  zh-Hans:
    name: 宗庙大祭
    description: 朝鲜王朝已成过去，对历代国王和王妃的祭祀却仍在宗庙延续。身着礼服的祭官在长长的正殿献上酒食，编钟编磬齐鸣，红衣舞者列队缓缓起舞。这项仪式于1969年恢复，2001年与祭礼乐一同获联合国教科文组织认定。这是真正的祭典，请安静观礼。
  es:
    name: Rito Ancestral Real Jongmyo Daeje
    description: La dinastía Joseon desapareció, pero sus reyes y reinas aún reciben ofrendas en el santuario Jongmyo. Mientras los oficiantes presentan licor y comida en el largo salón principal, suenan campanas y litófonos, y filas de danzantes de rojo se mueven despacio. Recuperado en 1969, el rito y su música fueron reconocidos por la Unesco en 2001. Es un culto vivo, así que guarde silencio.
  pt:
    name: Rito Ancestral Real Jongmyo Daeje
    description: A dinastia Joseon acabou, mas seus reis e rainhas ainda recebem oferendas no santuário Jongmyo. Enquanto os oficiantes apresentam bebida e comida no longo salão principal, soam sinos e pedras sonoras, e fileiras de dançarinos de vermelho se movem devagar. Retomado em 1969, o rito e sua música foram reconhecidos pela Unesco em 2001. É um culto de verdade, então assista em silêncio.
  vi:
    name: Đại tế Jongmyo
    description: Triều Joseon đã khép lại, nhưng các vua và vương hậu vẫn được cúng tế ở đền Jongmyo. Khi các tế quan dâng rượu và lễ vật trong chính điện dài, chuông và khánh đá ngân lên, từng hàng vũ công áo đỏ chuyển động chậm rãi. Được khôi phục năm 1969, nghi lễ cùng âm nhạc được UNESCO công nhận năm 2001. Đây là lễ tế thật, xin hãy giữ yên lặng.
  th:
    name: พิธีบวงสรวงบูรพกษัตริย์ชงมโยแทเจ
    description: ราชวงศ์โชซอนสิ้นสุดแล้ว แต่กษัตริย์และพระมเหสียังได้รับการบวงสรวงที่ศาลชงมโย ขณะผู้ประกอบพิธีถวายสุราและอาหารในวิหารหลักอันยาวเหยียด ระฆังและระฆังหินจะดังขึ้น และนักรำชุดแดงเคลื่อนไหวช้า ๆ เป็นแถว พิธีนี้ฟื้นฟูใน ค.ศ. 1969 และยูเนสโกยกย่องพร้อมดนตรีใน ค.ศ. 2001 นี่เป็นพิธีจริง จึงควรชมอย่างสงบ
  id:
    name: Upacara Leluhur Kerajaan Jongmyo Daeje
    description: Dinasti Joseon telah tiada, tetapi raja dan ratunya masih menerima persembahan di Kuil Jongmyo. Saat petugas berjubah menyajikan arak dan makanan di balairung utama yang panjang, lonceng dan lempeng batu berdenting, dan barisan penari berbaju merah bergerak perlahan. Dihidupkan lagi pada 1969, upacara dan musiknya diakui UNESCO pada 2001. Ini ritual sungguhan, jadi saksikan dengan tenang.
