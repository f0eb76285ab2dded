id: tour-126516
region: seoul
lat: 37.569815
lng: 126.983576
address: 서울특별시 종로구 종로 54
importance: 2
category: history
placeType: pavilion
designation: provincial-heritage
era: joseon
texts:
  ko:
    name: 보신각
    description: 종로라는 이름은 이 종각에서 나왔습니다. 조선 시대에는 새벽에 종을 서른세 번 쳐서 성문을 열고, 밤에 스물여덟 번 쳐서 닫았습니다. 종각은 여러 차례 불타고 다시 세워졌으며, 1895년 고종에게서 보신각이라는 이름을 받았습니다. 지금의 2층 누각은 1979년에 지은 것입니다. 1468년에 만든 옛 종은 금이 가서 국립중앙박물관으로 옮겼고, 위층에는 국민 성금으로 만든 새 종이 걸려 있습니다. 해마다 마지막 밤이면 새해를 알리는 종소리를 들으러 인파가 모입니다.
  en:
    name: Bosingak Belfry
    description: Jongno means Bell Street, and this is the belfry that named it. In Joseon times thirty-three strokes at dawn opened the city gates, and twenty-eight at night closed them. Burned and rebuilt many times, it received the name Bosingak from King Gojong in 1895, and the present pavilion dates from 1979. The cracked bell of 1468 is now at the National Museum, replaced upstairs by one cast with public donations. Every New Year's Eve, crowds fill the crossroads to hear it ring.
  ja:
    name: 普信閣
    description: 鍾路という地名は、この鐘楼に由来します。朝鮮時代には夜明けに鐘を33回ついて城門を開き、夜に28回ついて閉じました。何度も焼けては建て直され、1895年に高宗から普信閣の名を授かりました。現在の二層の楼閣は1979年のものです。1468年に造られた古い鐘はひびが入ったため国立中央博物館に移され、上の階には国民の寄付で鋳造した新しい鐘が下がっています。毎年大みそかには、新年を告げる鐘を聞こうと大勢の人が集まります。
  zh-Hans:
    name: 普信阁
    description: 钟路这个地名就来自这座钟楼。朝鲜时代，清晨敲钟三十三下开启城门，夜里敲二十八下关闭城门。钟楼屡毁屡建，1895年由高宗赐名普信阁，现在的两层楼阁建于1979年。1468年铸造的古钟因出现裂纹而移至国立中央博物馆，楼上悬挂的是用民众捐款铸成的新钟。每年最后一夜，人们都会挤满路口，聆听迎接新年的钟声。
  es:
    name: Campanario Bosingak
    description: Jongno significa calle de la Campana, y este es el campanario que le dio nombre. En tiempos de Joseon, treinta y tres campanadas al alba abrían las puertas de la ciudad y veintiocho las cerraban de noche. Incendiado y reconstruido muchas veces, recibió su nombre del rey Gojong en 1895, y el pabellón actual es de 1979. La campana de 1468, agrietada, está en el Museo Nacional, y arriba cuelga otra costeada con donativos. Cada Nochevieja, una multitud llena el cruce para oírla.
  pt:
    name: Campanário Bosingak
    description: Jongno quer dizer Rua do Sino, e este é o campanário que lhe deu nome. Na era Joseon, trinta e três badaladas ao amanhecer abriam os portões da cidade, e vinte e oito os fechavam à noite. Incendiado e refeito muitas vezes, recebeu seu nome do rei Gojong em 1895, e o pavilhão atual é de 1979. O sino de 1468, rachado, está no Museu Nacional, e no alto há outro, pago com doações. Em todo réveillon, uma multidão lota o cruzamento para ouvi-lo.
  vi:
    name: Lầu chuông Bosingak
    description: Jongno nghĩa là phố Chuông, và cái tên ấy bắt nguồn từ lầu chuông này. Thời Joseon, ba mươi ba tiếng chuông lúc rạng sáng báo mở cổng thành, hai mươi tám tiếng ban đêm báo đóng cổng. Nhiều lần cháy rồi dựng lại, lầu được vua Gojong đặt tên Bosingak năm 1895, còn kiến trúc hiện nay có từ năm 1979. Quả chuông năm 1468 bị nứt đã chuyển về Bảo tàng Quốc gia, thay bằng chuông mới đúc từ tiền dân quyên góp. Mỗi đêm giao thừa dương lịch, dòng người lại đứng kín ngã tư để nghe chuông.
  th:
    name: หอระฆังโพชินกัก
    description: ชงโนแปลว่าถนนระฆัง และชื่อนั้นมาจากหอระฆังแห่งนี้ สมัยโชซอนจะตีระฆัง 33 ครั้งตอนรุ่งสางเพื่อเปิดประตูเมือง และ 28 ครั้งตอนค่ำเพื่อปิด หอถูกไฟไหม้และสร้างใหม่หลายครั้ง ได้รับพระราชทานชื่อโพชินกักจากพระเจ้าโคจงใน ค.ศ. 1895 ส่วนอาคารปัจจุบันสร้างเมื่อ ค.ศ. 1979 ระฆังเดิมจาก ค.ศ. 1468 ร้าวจึงย้ายไปพิพิธภัณฑสถานแห่งชาติ ชั้นบนแขวนระฆังใหม่ที่หล่อจากเงินบริจาค ทุกคืนส่งท้ายปีผู้คนจะมาเต็มสี่แยกเพื่อฟังเสียงระฆัง
  id:
    name: Menara Lonceng Bosingak
    description: Jongno berarti Jalan Lonceng, dan menara inilah asal namanya. Pada zaman Joseon, tiga puluh tiga dentang saat fajar membuka gerbang kota, dan dua puluh delapan dentang pada malam hari menutupnya. Berkali-kali terbakar dan dibangun ulang, menara ini dinamai Bosingak oleh Raja Gojong pada 1895, sedangkan bangunan sekarang berasal dari 1979. Lonceng tahun 1468 yang retak kini ada di Museum Nasional, digantikan lonceng hasil sumbangan rakyat. Setiap malam tahun baru, orang memadati perempatan untuk mendengarnya.
