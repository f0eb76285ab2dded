id: tour-3073454
region: seoul
lat: 37.572432
lng: 126.976902
address: 서울특별시 종로구 세종로 1-68
importance: 3
startDate: '2026-12-11'
endDate: '2027-01-10'
texts:
  ko:
    name: 서울라이트 광화문
    description: 겨울밤, 경복궁의 정문인 광화문이 거대한 화면으로 바뀝니다. 국내외 작가들이 해마다 새 주제로 만든 영상이 석축과 문루 위로 흐르고, 앞쪽 광장에는 빛 조형물이 들어섭니다. 조금 물러서면 문과 양옆 담장이 한눈에 들어옵니다. 영상 상영은 광장 전시보다 먼저 끝나기도 하니 일정을 확인하시기 바랍니다.
  en:
    name: Seoul Light Gwanghwamun
    description: On winter nights, the main gate of Gyeongbokgung Palace becomes a giant screen. Korean and international artists project new work across its stonework and roofs each year, while light installations fill the square in front. Stand back to take in the gate and its walls together. Check the schedule, as the projections may finish their run before the installations do.
  ja:
    name: ソウルライト光化門
    description: 冬の夜、景福宮の正門である光化門が巨大なスクリーンに変わります。国内外の作家による新作の映像が毎年石垣と楼閣の上を流れ、手前の広場には光のオブジェが並びます。少し下がると、門と両側の塀を一度に見渡せます。映像の上映期間は広場の展示より早く終わることもあるため、日程をご確認ください。
  zh-Hans:
    name: 首尔之光光化门
    description: 冬夜里，景福宫的正门光化门变成一块巨大的银幕。韩国和海外艺术家每年带来新作，让影像在石台与门楼上流动，门前的广场则布满灯光装置。稍稍退后，便能把城门和两侧宫墙尽收眼底。投影的展期可能比广场装置结束得早，请事先查看日程。
  es:
    name: Seoul Light Gwanghwamun
    description: 'En las noches de invierno, la puerta principal del palacio Gyeongbokgung se vuelve una pantalla gigante. Artistas coreanos y extranjeros proyectan cada año obras nuevas sobre sus piedras y tejados, y la plaza se llena de instalaciones luminosas. Aléjese un poco para abarcar la puerta y sus muros. Consulte el programa: las proyecciones pueden concluir días antes que las instalaciones.'
  pt:
    name: Seoul Light Gwanghwamun
    description: 'Nas noites de inverno, o portão principal do palácio Gyeongbokgung vira uma tela gigante. Artistas coreanos e estrangeiros projetam a cada ano obras novas sobre suas pedras e telhados, e a praça se enche de instalações luminosas. Afaste-se um pouco para ver o portão e os muros juntos. Confira a programação: as projeções podem terminar dias antes das instalações.'
  vi:
    name: Lễ hội ánh sáng Seoul Light Gwanghwamun
    description: Vào đêm đông, cổng chính của cung Gyeongbokgung trở thành màn hình khổng lồ. Mỗi năm, nghệ sĩ Hàn Quốc và quốc tế chiếu tác phẩm mới lên nền đá và mái cổng, còn quảng trường phía trước đầy các sắp đặt ánh sáng. Hãy lùi lại để ngắm trọn cổng cùng tường hai bên. Nhớ xem lịch, vì đợt trình chiếu có thể kết thúc sớm hơn phần trưng bày.
  th:
    name: โซลไลต์ควังฮวามุน
    description: ในคืนฤดูหนาว ประตูใหญ่ของพระราชวังคย็องบกกุงจะกลายเป็นจอภาพขนาดยักษ์ ศิลปินเกาหลีและต่างชาติฉายผลงานใหม่ลงบนฐานหินและหลังคาทุกปี ส่วนจัตุรัสด้านหน้าเต็มไปด้วยศิลปะแสงจัดวาง ถอยออกมาสักนิดจะเห็นทั้งประตูและกำแพงสองข้าง ควรตรวจสอบกำหนดการ เพราะช่วงฉายภาพอาจสิ้นสุดก่อนงานจัดแสดงในจัตุรัส
  id:
    name: Seoul Light Gwanghwamun
    description: Pada malam musim dingin, gerbang utama Istana Gyeongbokgung menjelma layar raksasa. Setiap tahun seniman Korea dan mancanegara memproyeksikan karya baru ke batu dan atapnya, sementara instalasi cahaya memenuhi alun-alun di depannya. Mundurlah sedikit agar gerbang dan temboknya terlihat utuh. Periksa jadwal, sebab masa penayangan bisa berakhir lebih awal daripada pameran instalasinya.
