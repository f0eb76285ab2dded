id: tour-129790
region: chungnam
lat: 36.781872
lng: 127.230398
address: 충청남도 천안시 동남구 목천읍 독립기념관로 1
importance: 3
category: history
placeType: museum
era: modern
isTop100: true
closedWeekdays: [monday]
texts:
  ko:
    name: 독립기념관
    description: 국민이 모은 성금으로 1987년 광복절에 문을 연 기념관입니다. 1910년부터 1945년까지 이어진 일제의 식민 지배와, 나라 안팎에서 이에 맞선 사람들의 이야기를 전합니다. 입구의 겨레의 탑은 날아오르는 새의 날개 같기도 하고 기도하는 두 손 같기도 합니다. 거대한 기와지붕을 인 겨레의 집 뒤로 여섯 개의 상설 전시관이 이어집니다. 시간이 부족하다면 1919년 평범한 사람들이 거리로 나선 삼일운동 전시부터 보시기 바랍니다.
  en:
    name: Independence Hall of Korea
    description: Public donations paid for this museum, which opened on Liberation Day in 1987. It tells the story of Japanese colonial rule from 1910 to 1945, and of those who resisted it at home and in exile. The twin towers at the entrance suggest both a bird's wings and praying hands. Behind the immense tiled roof of the Grand Hall lie six permanent galleries. If time is short, begin with the March First Movement of 1919, when ordinary people filled the streets to demand independence.
  ja:
    name: 独立記念館
    description: 国民の寄付によって建てられ、1987年の光復節に開館した記念館です。1910年から1945年までの日本による植民地支配と、国の内外でそれに抵抗した人々の歩みを伝えています。入口にそびえる一対の塔は、鳥の翼にも、祈る両手にも見えます。巨大な瓦屋根の「民族の家」の奥には、六つの常設展示館が続きます。時間が限られていれば、1919年にふつうの人々が独立を求めて街へ出た三・一運動の展示からご覧ください。
  zh-Hans:
    name: 独立纪念馆
    description: 这座纪念馆由国民捐款兴建，于1987年光复节开馆。它讲述1910年至1945年日本的殖民统治，以及在国内外奋起抵抗的人们。入口处的双塔既像飞鸟的翅膀，又像祈祷的双手。覆盖着巨大瓦顶的民族之家后面，排列着六座常设展馆。如果时间有限，请先看三一运动的展览，了解1919年普通民众如何走上街头要求独立。
  es:
    name: Salón de la Independencia de Corea
    description: Este museo, costeado con donativos populares, abrió el Día de la Liberación de 1987. Narra el dominio colonial japonés de 1910 a 1945 y la historia de quienes se le opusieron dentro del país y en el exilio. Las torres gemelas de la entrada evocan unas alas y también unas manos en oración. Tras el inmenso tejado del Gran Salón hay seis galerías permanentes. Si tiene poco tiempo, empiece por el Movimiento del Primero de Marzo de 1919, cuando la gente común llenó las calles para exigir la independencia.
  pt:
    name: Memorial da Independência da Coreia
    description: Erguido com doações populares, este museu abriu no Dia da Libertação de 1987. Ele conta a história do domínio colonial japonês, de 1910 a 1945, e de quem resistiu no país e no exílio. As torres gêmeas da entrada lembram tanto as asas de um pássaro quanto mãos em oração. Atrás do imenso telhado do Grande Salão ficam seis galerias permanentes. Se o tempo for curto, comece pelo Movimento Primeiro de Março de 1919, quando pessoas comuns tomaram as ruas para exigir a independência.
  vi:
    name: Nhà kỷ niệm Độc lập Hàn Quốc
    description: Được xây bằng tiền người dân quyên góp, bảo tàng này mở cửa vào Ngày Giải phóng năm 1987. Nơi đây kể về thời Nhật Bản cai trị thuộc địa từ 1910 đến 1945, cùng những người phản kháng ở trong và ngoài nước. Cặp tháp ở lối vào vừa giống đôi cánh chim, vừa giống đôi tay cầu nguyện. Sau mái ngói đồ sộ của đại sảnh là sáu nhà trưng bày thường xuyên. Nếu ít thời gian, hãy bắt đầu với Phong trào Mùng 1 tháng 3 năm 1919, khi dân thường xuống đường đòi độc lập.
  th:
    name: หออนุสรณ์เอกราชเกาหลี
    description: พิพิธภัณฑ์นี้สร้างด้วยเงินบริจาคของประชาชน และเปิดในวันปลดปล่อยชาติเมื่อ ค.ศ. 1987 ที่นี่เล่าเรื่องการปกครองอาณานิคมของญี่ปุ่นระหว่าง ค.ศ. 1910 ถึง 1945 และเรื่องของผู้ที่ต่อต้านทั้งในและนอกประเทศ หอคู่ตรงทางเข้าดูคล้ายทั้งปีกนกและมือที่พนมอธิษฐาน ด้านหลังโถงใหญ่ซึ่งมุงหลังคากระเบื้องมหึมามีอาคารนิทรรศการถาวรหกหลัง หากมีเวลาน้อย ให้เริ่มที่ขบวนการ 1 มีนาคม ค.ศ. 1919 เมื่อคนธรรมดาพากันออกมาเรียกร้องเอกราชบนท้องถนน
  id:
    name: Balai Kemerdekaan Korea
    description: Museum yang dibangun dari sumbangan rakyat ini dibuka pada Hari Pembebasan tahun 1987. Isinya mengisahkan penjajahan Jepang dari 1910 hingga 1945 serta orang-orang yang melawannya di dalam negeri dan di pengasingan. Menara kembar di pintu masuk menyerupai sayap burung sekaligus tangan yang berdoa. Di balik atap genting raksasa Aula Utama terdapat enam galeri tetap. Jika waktu terbatas, mulailah dari Gerakan Satu Maret 1919, ketika rakyat biasa memenuhi jalanan untuk menuntut kemerdekaan.
